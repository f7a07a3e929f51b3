import type { ReactElement } from 'react';
import { Button, Notice } from '../../../components/ui';
import type { Customer, Job } from '../../../domain/documents';
import { getRejectionText, LOCAL_WORK_TEXT } from '../../../utils/rejectionText';
import type { JobWork } from '../jobWorkSelectors';
import CompletionCard from './CompletionCard';
import CustomerCard from './CustomerCard';
import DeclinedCard from './DeclinedCard';
import JobLocationCard from './JobLocationCard';

interface JobSummaryProps {
  job: Job;
  customer: Customer | undefined;
  work: JobWork;
  hasDraft: boolean;
  onOpenSettings: () => void;
}

/** The top of Job detail: any rejection, then the cards of the job's status. */
export default function JobSummary({
  job,
  customer,
  work,
  hasDraft,
  onOpenSettings,
}: JobSummaryProps): ReactElement {
  const hasLocalWork = work.rejectedWork !== null || (hasDraft && !work.isEditable);
  const rejectionCode = work.rejectionCode ?? (hasLocalWork ? 'job_closed' : null);
  const rejection = rejectionCode && getRejectionText(rejectionCode);

  return (
    <>
      {rejection && (
        <Notice
          variant="danger"
          title={rejection.title}
          message={hasLocalWork ? `${rejection.message} ${LOCAL_WORK_TEXT}` : rejection.message}
        />
      )}
      {rejection && !hasLocalWork && (
        <Button label="Review in Settings" variant="outlined" onPress={onOpenSettings} />
      )}
      {job.status === 'completed' && !hasLocalWork && (
        <CompletionCard completedAt={job.completed_at} work={work} />
      )}
      {job.status === 'declined' && <DeclinedCard job={job} />}
      {work.isEditable ? (
        <JobLocationCard job={job} customer={customer} />
      ) : (
        <CustomerCard customer={customer} hasCallButton />
      )}
    </>
  );
}
