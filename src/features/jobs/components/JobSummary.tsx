import type { ReactElement } from 'react';
import { Button, Notice } from '../../../components/ui';
import type { Customer, Job } from '../../../domain/documents';
import { getRejectionText } from '../../../utils/rejectionText';
import { WORK_KEPT_TEXT } from '../jobText';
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
  const hasKeptWork = work.rejectedWork !== null || (hasDraft && !work.isEditable);
  const rejectionCode = work.rejectionCode ?? (hasKeptWork ? 'job_closed' : null);
  const rejection = rejectionCode && getRejectionText(rejectionCode);

  return (
    <>
      {rejection && (
        <Notice
          variant="danger"
          title={rejection.title}
          message={hasKeptWork ? `${rejection.message} ${WORK_KEPT_TEXT}` : rejection.message}
        />
      )}
      {rejection && !hasKeptWork && (
        <Button label="Review in Settings" variant="outlined" onPress={onOpenSettings} />
      )}
      {job.status === 'completed' && !hasKeptWork && (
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
