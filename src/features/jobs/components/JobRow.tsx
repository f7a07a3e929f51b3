import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pencil from 'lucide-react-native/icons/pencil';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PendingBadge from '../../../components/PendingBadge';
import { Badge, Icon, Stack, Text, Touchable } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import { useAccountState } from '../../../store/accountStore';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { SPACING } from '../../../theme';
import { useCustomerText } from '../hooks/useCustomerText';
import JobStatusBadge from './JobStatusBadge';
import TimeWindowColumn from './TimeWindowColumn';

interface JobRowProps {
  job: Job;
  /** The job's date, for a list that spans several days. */
  dateLabel?: string;
  onPress: (jobId: string) => void;
}

function JobRow({ job, dateLabel, onPress }: JobRowProps): ReactElement {
  const { name, address } = useCustomerText(job.customer_id);
  const hasDraft = useAccountState(state => state.records.jobDrafts.has(job.id));
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, job.id));

  return (
    <Touchable feedback="highlight" onPress={() => onPress(job.id)} style={styles.row}>
      <TimeWindowColumn job={job} />
      <Stack gap={2} isFlexible>
        <Text
          variant="rowTitle"
          color={job.status === 'declined' ? 'onSurfaceVariant' : 'onSurface'}
          numberOfLines={2}
        >
          {name}
        </Text>
        <Text variant="secondary" numberOfLines={2}>
          {address}
        </Text>
        <Stack direction="row" gap={6} isWrapping style={styles.badges}>
          <JobStatusBadge status={job.status} />
          {dateLabel ? <Badge label={dateLabel} variant="warning" /> : null}
          {hasDraft && <Badge label="Draft" icon={Pencil} />}
          <PendingBadge status={syncStatus} />
        </Stack>
      </Stack>
      <Icon icon={ChevronRight} color="onSurfaceVariant" />
    </Touchable>
  );
}

export default memo(JobRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
  badges: { marginTop: 3 },
});
