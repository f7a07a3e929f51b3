import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import type { FakePhone } from '../../../../dev/harness/FakePhone';
import {
  buildSingleJobScenario,
  getFixturePhotoId,
  overrideUploads,
  storeDraft,
  submitJob,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import { overrideApi, stallRequest } from '../../../../dev/harness/serviceOverrides';
import { Sheet } from '../../../components/ui';
import type { Customer, Job } from '../../../domain/documents';
import { planRejection } from '../../../domain/mutations/plan';
import CameraDeniedCard from '../components/CameraDeniedCard';
import DiscardWorkDialog from '../components/DiscardWorkDialog';

export default { title: 'Jobs/Detail' };

const { scenario, job } = buildSingleJobScenario();
const DRAFT = { notes: 'Relief valve is weeping. Needs replacing.', photoCount: 1 };
const UNKNOWN_JOB_ROUTES: FakeAppOptions['routes'] = [
  { name: 'JobDetail', params: { jobId: 'unknown' } },
];

function buildOptions(
  jobFields: Partial<Job> = {},
  customerFields: Partial<Customer> = {},
): FakeAppOptions {
  return {
    scenario: {
      ...scenario,
      jobs: [{ ...job, ...jobFields }],
      customers: scenario.customers.map(customer => ({ ...customer, ...customerFields })),
    },
    routes: [{ name: 'JobDetail', params: { jobId: job.id } }],
  };
}

function submitThreePhotos(phone: FakePhone): Promise<void> {
  return submitJob(phone, job, {
    notes: 'Replaced the relief valve and re-sealed the hall radiator tail. Refilled to 1.3 bar.',
    photoCount: 3,
  });
}

export const Offered = defineAppStory(buildOptions({ status: 'offered' }));

export const Accepted = defineAppStory(buildOptions());

export const InProgress = defineAppStory(
  buildOptions({ status: 'in_progress' }, { access_notes: null }),
);

export const DraftWithoutMap = defineAppStory({
  ...buildOptions(
    { status: 'in_progress', description: 'Boiler losing pressure.' },
    { access_notes: null },
  ),
  overrideServices: () => ({ MapView: null }),
  preparePhone: phone => storeDraft(phone, job, DRAFT),
});

export const MissingFields = defineAppStory({
  ...buildOptions(
    { window_start: null, window_end: null, description: '' },
    { address: '', lat: null, lng: null, phone: null, access_notes: null },
  ),
  overrideServices: () => ({ mediaStore: null }),
});

export const LongNames = defineAppStory(
  buildOptions(
    {},
    {
      name: 'Marsh, Featherstonehaugh and Partners Residential Lettings',
      address: 'Flat 12, The Old Wesleyan Methodist Chapel, 17 Victoria Road, Headingley, LS6 1AS',
    },
  ),
);

export const CameraDenied = defineAppStory({
  ...buildOptions(),
  overlay: (
    <Sheet title="Add a photo" onClose={() => {}}>
      <CameraDeniedCard isGalleryOpen={false} onOpenSettings={() => {}} onOpenGallery={() => {}} />
    </Sheet>
  ),
});

export const Declined = defineAppStory(
  buildOptions({ status: 'declined', decline_reason: 'Fully booked' }),
);

export const Completed = defineAppStory({ ...buildOptions(), preparePhone: submitThreePhotos });

export const CompletedOffline = defineAppStory({
  ...buildOptions(),
  network: 'offline',
  preparePhone: submitThreePhotos,
});

export const Uploading = defineAppStory({
  ...buildOptions(),
  overrideServices: overrideUploads(1, stallRequest),
  preparePhone: submitThreePhotos,
});

export const UploadFailed = defineAppStory({
  ...buildOptions(),
  overrideServices: overrideUploads(2, () => Promise.reject(new Error('The upload failed'))),
  preparePhone: submitThreePhotos,
});

export const PhotoFileMissing = defineAppStory({
  ...buildOptions(),
  network: 'offline',
  async preparePhone(phone) {
    await submitThreePhotos(phone);
    await phone.services.photoFiles.deletePhoto(scenario.profile.id, getFixturePhotoId(job, 2));
    await phone.setOnline(true);
  },
});

export const NoMediaStore = defineAppStory({
  ...buildOptions(),
  overrideServices: () => ({ mediaStore: null }),
  preparePhone: submitThreePhotos,
});

export const CompletionRejected = defineAppStory({
  ...buildOptions(),
  overrideServices: overrideApi(() => ({
    commitPlan: async () => planRejection('permission_denied'),
  })),
  preparePhone: submitThreePhotos,
});

export const ClosedElsewhereWithDraft = defineAppStory({
  ...buildOptions({
    status: 'completed',
    notes: 'Fixed over the phone.',
    completed_at: Date.now(),
  }),
  preparePhone: phone => storeDraft(phone, job, DRAFT),
});

export const WithdrawnWithDraft = defineAppStory({
  ...buildOptions(),
  async preparePhone(phone) {
    await storeDraft(phone, job, DRAFT);
    await withdrawJob(phone, job);
  },
});

export const Withdrawn = defineAppStory({ scenario, routes: UNKNOWN_JOB_ROUTES });

export const Discarding = defineAppStory({
  ...buildOptions(),
  preparePhone: phone => storeDraft(phone, job, DRAFT),
  overlay: <DiscardWorkDialog jobId={job.id} onClose={() => {}} />,
});

export const FirstLoad = defineAppStory({
  scenario,
  routes: UNKNOWN_JOB_ROUTES,
  overrideServices: overrideApi(() => ({ fetchDocuments: stallRequest })),
});

export const NotDownloaded = defineAppStory({
  scenario,
  routes: UNKNOWN_JOB_ROUTES,
  network: 'offline',
});
