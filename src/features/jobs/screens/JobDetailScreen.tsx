import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import type { StackScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import DiscardWorkDialog from '../components/DiscardWorkDialog';
import { useJob, type JobState } from '../hooks/useJob';
import { useJobDraft } from '../hooks/useJobDraft';
import { selectJobWork } from '../jobWorkSelectors';
import JobDetailView from './JobDetailScreen.view';

interface JobDetailProps {
  jobId: string;
  jobState: JobState;
  onBack: () => void;
}

/** CompleteJobScreen also renders this, when its job is withdrawn or closed. */
export function JobDetail({ jobId, jobState, onBack }: JobDetailProps): ReactElement {
  const navigation = useNavigation();
  const { draft } = useJobDraft(jobId);
  const work = useAccountState(state => selectJobWork(state, jobId));
  const [isDiscarding, setIsDiscarding] = useState(false);

  return (
    <>
      <JobDetailView
        jobId={jobId}
        job={jobState.job}
        absence={jobState.absence}
        customer={jobState.customer}
        draft={draft}
        work={work}
        onBack={onBack}
        onComplete={() => navigation.navigate('CompleteJob', { jobId })}
        onDiscard={() => setIsDiscarding(true)}
        onOpenPhoto={(group, photoId) =>
          navigation.navigate('PhotoViewer', { jobId, group, photoId })
        }
        onOpenTab={screen => navigation.navigate('Tabs', { screen }, { pop: true })}
        onRetry={jobState.retryNow}
      />
      {isDiscarding && <DiscardWorkDialog jobId={jobId} onClose={() => setIsDiscarding(false)} />}
    </>
  );
}

export default function JobDetailScreen({
  navigation,
  route,
}: StackScreenProps<'JobDetail'>): ReactElement {
  const { jobId } = route.params;
  const jobState = useJob(jobId);
  return <JobDetail jobId={jobId} jobState={jobState} onBack={navigation.goBack} />;
}
