import type { ReactElement } from 'react';
import { Button, SectionHeader } from '../../../components/ui';
import type { Job } from '../../../domain/documents';
import type { JobDraft } from '../../../domain/localRecords';
import type { PhotoGroup } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { formatJobSchedule } from '../jobText';
import type { JobWork } from '../jobWorkSelectors';
import NotesSection from './NotesSection';
import PhotoGrid from './PhotoGrid';

interface JobSectionsProps {
  job: Job | undefined;
  draft: JobDraft | null;
  work: JobWork;
  onOpenPhoto: (group: PhotoGroup, photoId: string) => void;
  onDiscard: () => void;
}

/** Every note and photo of a job, with those that need the worker's attention first. */
export default function JobSections({
  job,
  draft,
  work: { officePhotos, submittedPhotos, rejectedWork, isEditable },
  onOpenPhoto,
  onDiscard,
}: JobSectionsProps): ReactElement {
  const today = useAccountState(state => state.today);

  const officeSection = job && (
    <NotesSection
      title="From the office"
      detail={isEditable ? undefined : formatJobSchedule(job, today)}
      notes={job.description.trim() || 'No details given.'}
    >
      <PhotoGrid
        photos={officePhotos}
        labelPrefix="Office photo"
        onOpen={photoId => onOpenPhoto('office', photoId)}
      />
    </NotesSection>
  );

  return (
    <>
      {isEditable && officeSection}
      {rejectedWork && (
        <NotesSection title="Your notes and photos" notes={rejectedWork.notes}>
          <PhotoGrid
            photos={rejectedWork.photos}
            onOpen={photoId => onOpenPhoto('rejected', photoId)}
          />
        </NotesSection>
      )}
      {draft && (
        <NotesSection title="Your draft" notes={draft.notes}>
          <PhotoGrid photos={draft.photos} onOpen={photoId => onOpenPhoto('draft', photoId)} />
          {isEditable && <Button label="Discard draft" variant="outlined" onPress={onDiscard} />}
        </NotesSection>
      )}
      {job?.notes && job.notes !== rejectedWork?.notes ? (
        <NotesSection
          title={draft || rejectedWork ? 'Notes on the job' : 'Your notes'}
          notes={job.notes}
        />
      ) : null}
      {submittedPhotos.length > 0 && <SectionHeader title="Your photos" />}
      <PhotoGrid photos={submittedPhotos} onOpen={photoId => onOpenPhoto('submitted', photoId)} />
      {!isEditable && officeSection}
    </>
  );
}
