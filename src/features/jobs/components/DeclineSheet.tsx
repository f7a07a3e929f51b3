import type { ReactElement } from 'react';
import ReasonSheet from '../../../components/ReasonSheet';
import type { Job } from '../../../domain/documents';
import { buildJobPayload } from '../../../domain/jobDraft';
import { useAccountState } from '../../../store/accountStore';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';
import { getCustomerName } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';
import { showToast } from '../../../utils/toast';
import { formatJobSchedule } from '../jobText';

const PRESET_REASONS = ['Fully booked', 'Too far away', 'Not my trade', 'Day off'];

interface DeclineSheetProps {
  job: Job;
  onClose: () => void;
}

export default function DeclineSheet({ job, onClose }: DeclineSheetProps): ReactElement {
  const enqueueAction = useEnqueueAction();
  const today = useAccountState(state => state.today);
  const customer = useAccountState(state => state.documents.customers.get(job.customer_id));
  const isOffered = useAccountState(
    state => state.documents.jobs.get(job.id)?.status === 'offered',
  );
  const subtitle = joinDetails([getCustomerName(customer), formatJobSchedule(job, today)]);

  async function handleConfirm(reason: string | null): Promise<void> {
    const payload = { ...buildJobPayload(job), reason };
    const isStored = await enqueueAction([{ kind: 'declineJob', payload }]);
    // Today keeps a Declined row only for its own date.
    if (isStored && job.date !== today) {
      showToast({ variant: 'success', title: 'Job declined', message: subtitle });
    }
    // Only a failed save leaves the sheet open, so that the reason can be sent again.
    if (isStored || !isOffered) {
      onClose();
    }
  }

  return (
    <ReasonSheet
      title="Decline this job?"
      subtitle={subtitle}
      presets={PRESET_REASONS}
      confirmLabel="Decline job"
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
