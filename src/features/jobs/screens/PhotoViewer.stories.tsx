import { pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import {
  buildSingleJobScenario,
  getFixturePhotoId,
  storeDraft,
} from '../../../../dev/harness/jobFixtures';

export default { title: 'Jobs/Photo viewer' };

const { scenario, job } = buildSingleJobScenario();
const officePhotoOptions: FakeAppOptions = {
  scenario,
  routes: [
    {
      name: 'PhotoViewer',
      params: { jobId: job.id, group: 'office', photoId: pickCyclic(scenario.photos, 0).id },
    },
  ],
};

export const DraftPhoto = defineAppStory({
  scenario,
  routes: [
    {
      name: 'PhotoViewer',
      params: { jobId: job.id, group: 'draft', photoId: getFixturePhotoId(job, 1) },
    },
  ],
  preparePhone: phone => storeDraft(phone, job, { photoCount: 3 }),
});

export const OfficePhoto = defineAppStory(officePhotoOptions);

export const Unavailable = defineAppStory({
  ...officePhotoOptions,
  overrideServices: () => ({ mediaStore: null }),
});
