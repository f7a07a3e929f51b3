import CalendarX from 'lucide-react-native/icons/calendar-x';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo, type ReactElement } from 'react';
import { Icon, IconCircle, ListRow } from '../../../components/ui';
import { useAccountState } from '../../../store/accountStore';
import { getCustomerName } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';
import type { OrphanedWork } from '../selectors';

interface OrphanedWorkRowProps extends OrphanedWork {
  onPress: (jobId: string) => void;
}

function OrphanedWorkRow({ jobId, customerId, onPress }: OrphanedWorkRowProps): ReactElement {
  const customer = useAccountState(state => state.documents.customers.get(customerId));
  const isWithdrawn = useAccountState(state => !state.documents.jobs.has(jobId));
  const hasDraft = useAccountState(state => state.records.jobDrafts.has(jobId));

  return (
    <ListRow
      title={getCustomerName(customer)}
      subtitle={joinDetails([
        isWithdrawn ? 'Job withdrawn' : 'Job closed',
        hasDraft ? 'draft kept' : 'notes not sent',
      ])}
      leading={<IconCircle icon={CalendarX} variant="warning" />}
      trailing={<Icon icon={ChevronRight} color="onSurfaceVariant" />}
      onPress={() => onPress(jobId)}
    />
  );
}

export default memo(OrphanedWorkRow);
