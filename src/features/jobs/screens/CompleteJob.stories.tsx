import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import {
  buildSingleJobScenario,
  getFixturePhotoId,
  storeDraft,
} from '../../../../dev/harness/jobFixtures';
import { buildEmptyDraft } from '../../../domain/jobDraft';
import { getDraftEditor } from '../hooks/useJobDraft';
import { getNotesError } from '../jobText';
import CompleteJobView from './CompleteJobScreen.view';

export default { title: 'Jobs/Complete' };

const { scenario, job } = buildSingleJobScenario({ status: 'in_progress' });
const options: FakeAppOptions = {
  scenario,
  routes: [{ name: 'CompleteJob', params: { jobId: job.id } }],
};
const NOTES =
  'Replaced the relief valve and re-sealed the hall radiator tail. Refilled to 1.3 bar and ran for 20 minutes, no drop since. ';

function ignoreEvent(): void {}

export const Empty = defineAppStory(options);

export const OfflineDraft = defineAppStory({
  ...options,
  network: 'offline',
  preparePhone: phone => storeDraft(phone, job, { notes: NOTES, photoCount: 3 }),
});

export const NoNotesAndCameraDenied = defineAppStory({
  scenario,
  preparePhone: phone => phone.settings.setState({ isCameraDenied: true }),
  content: (
    <CompleteJobView
      job={job}
      customer={scenario.customers[0]}
      draft={buildEmptyDraft(job.customer_id)}
      notesError={getNotesError('')}
      isDraftSaved={false}
      isOnline={false}
      onBack={ignoreEvent}
      onChangeNotes={ignoreEvent}
      onOpenPhoto={ignoreEvent}
      onRemovePhoto={ignoreEvent}
      onSubmit={ignoreEvent}
    />
  ),
});

export const NotesTooLong = defineAppStory({
  ...options,
  preparePhone: phone => storeDraft(phone, job, { notes: NOTES.repeat(17) }),
});

export const TenPhotos = defineAppStory({
  ...options,
  preparePhone: phone => storeDraft(phone, job, { notes: NOTES, photoCount: 10 }),
});

export const PhotoRemoved = defineAppStory({
  ...options,
  async preparePhone(phone) {
    await storeDraft(phone, job, { notes: NOTES, photoCount: 3 });
    const editor = getDraftEditor(phone.getEngine(), phone.services.photoFiles, job.id);
    await editor.removePhoto(getFixturePhotoId(job, 2));
  },
});

export const SaveFailed = defineAppStory({
  ...options,
  async preparePhone(phone) {
    phone.storage.isFull = true;
    await getDraftEditor(phone.getEngine(), phone.services.photoFiles, job.id).setNotes(job, NOTES);
  },
});
