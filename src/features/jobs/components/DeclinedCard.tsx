import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import PendingBadge from '../../../components/PendingBadge';
import { Card, IconCircle, ListRow } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';

export default function DeclinedCard({ job }: { job: Job }): ReactElement {
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, job.id));
  return (
    <Card variant="flush">
      <ListRow
        title="This job was declined"
        subtitle={job.decline_reason?.trim() || 'No reason given'}
        leading={<IconCircle icon={X} variant="neutral" />}
        trailing={syncStatus && <PendingBadge status={syncStatus} />}
      />
    </Card>
  );
}
