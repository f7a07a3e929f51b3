import { weakMapMemoize } from 'reselect';
import { useStore } from 'zustand';
import { isDraftEmpty } from '../../../domain/jobDraft';
import type { JobDraft } from '../../../domain/localRecords';
import type { PhotoFiles } from '../../../services/device';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { useSyncEngine } from '../../../sync/contexts';
import { isDraftSubmitted } from '../../../sync/retention';
import type { SyncEngine } from '../../../sync/SyncEngine';
import { JobDraftEditor } from '../JobDraftEditor';

interface JobDraftState {
  /** Includes edits that are not stored yet. Null when it is empty or submitted. */
  draft: JobDraft | null;
  hasSaveFailed: boolean;
  editor: JobDraftEditor;
}

/** One editor for each job of a session, so that its screens share unsaved edits and Undo. */
export const getDraftEditor = weakMapMemoize(
  (engine: SyncEngine, photoFiles: PhotoFiles, jobId: string) =>
    new JobDraftEditor(engine, photoFiles, jobId),
);

export function useDraftEditor(jobId: string): JobDraftEditor {
  return getDraftEditor(useSyncEngine(), useServices().photoFiles, jobId);
}

export function useJobDraft(jobId: string): JobDraftState {
  const editor = useDraftEditor(jobId);
  const storedDraft = useAccountState(state => state.records.jobDrafts.get(jobId));
  const draft = useStore(editor.store, state => state.unsavedDraft) ?? storedDraft;
  const hasSaveFailed = useStore(editor.store, state => state.hasSaveFailed);
  const isSubmitted = useAccountState(
    state => draft && isDraftSubmitted(jobId, draft, state.outbox),
  );
  return {
    draft: draft && !isDraftEmpty(draft) && !isSubmitted ? draft : null,
    hasSaveFailed,
    editor,
  };
}
