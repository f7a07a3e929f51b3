import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';
import DoubleTapGuard from '../../../components/DoubleTapGuard';
import { buildEmptyDraft, getNotesLength } from '../../../domain/jobDraft';
import type { JobDraft } from '../../../domain/localRecords';
import type { StackScreenProps } from '../../../navigation/routes';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectIsOnline } from '../../../store/syncSelectors';
import { useEnqueueAction } from '../../../sync/useEnqueueAction';
import { showToast } from '../../../utils/toast';
import { useJob } from '../hooks/useJob';
import { useJobDraft } from '../hooks/useJobDraft';
import { describeSubmission, getNotesError } from '../jobText';
import { selectJobWork } from '../jobWorkSelectors';
import CompleteJobView from './CompleteJobScreen.view';
import { JobDetail } from './JobDetailScreen';

export default function CompleteJobScreen({
  navigation,
  route,
}: StackScreenProps<'CompleteJob'>): ReactElement {
  const { jobId } = route.params;
  const { haptics, mediaStore } = useServices();
  const enqueueAction = useEnqueueAction();
  const jobState = useJob(jobId);
  const { draft, hasSaveFailed, editor } = useJobDraft(jobId);
  const isEditable = useAccountState(state => selectJobWork(state, jobId).isEditable);
  const isOnline = useAccountState(selectIsOnline);
  const [hasTriedSubmit, setHasTriedSubmit] = useState(false);
  // Submit closes the job and deletes its draft. The form shows this copy until it unmounts.
  const [submittedDraft, setSubmittedDraft] = useState<JobDraft | null>(null);

  const { job, customer } = jobState;
  if (!job || !(isEditable || submittedDraft)) {
    // The screen below shows the same content, so Back skips it.
    return <JobDetail jobId={jobId} jobState={jobState} onBack={navigation.popToTop} />;
  }

  const shownDraft = submittedDraft ?? draft ?? buildEmptyDraft(job.customer_id);
  const notesError = getNotesError(shownDraft.notes);
  const isErrorShown = hasTriedSubmit || getNotesLength(shownDraft.notes) > 0;

  const handleChangeNotes = (notes: string): void => {
    // A keyboard can commit a correction after Submit, which must not start a new draft.
    if (!submittedDraft) {
      editor.setNotes(job, notes);
    }
  };

  const handleOpenPhoto = (photoId: string): void => {
    Keyboard.dismiss();
    navigation.navigate('PhotoViewer', { jobId, group: 'draft', photoId });
  };

  const handleRemovePhoto = (photoId: string): Promise<void> => {
    // An open keyboard would cover Undo.
    Keyboard.dismiss();
    return editor.removePhoto(photoId);
  };

  const handleSubmit = async (): Promise<void> => {
    if (submittedDraft) {
      return;
    }
    if (notesError) {
      setHasTriedSubmit(true);
      haptics.playError();
      return;
    }
    setSubmittedDraft(shownDraft);
    if (!(await editor.submitDraft(job, enqueueAction))) {
      setSubmittedDraft(null);
      return;
    }
    haptics.playSuccess();
    navigation.popToTop();
    showToast({
      variant: 'success',
      title: 'Job completed',
      message: describeSubmission(isOnline, !mediaStore && shownDraft.photos.length > 0),
    });
  };

  // Submit appears where Complete was, so it would receive the second tap of a double tap.
  return (
    <DoubleTapGuard>
      <CompleteJobView
        job={job}
        customer={customer}
        draft={shownDraft}
        notesError={isErrorShown ? notesError : null}
        isDraftSaved={draft !== null && !hasSaveFailed}
        isOnline={isOnline}
        onBack={navigation.goBack}
        onChangeNotes={handleChangeNotes}
        onOpenPhoto={handleOpenPhoto}
        onRemovePhoto={handleRemovePhoto}
        onSubmit={handleSubmit}
      />
    </DoubleTapGuard>
  );
}
