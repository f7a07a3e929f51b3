import { buildDispatchedScenario } from '../../../../dev/data/dispatchedScenario';
import { buildStartJob } from '../../../../dev/data/mutationBuilders';
import { pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import {
  STALLED_CUSTOMERS,
  storeDraft,
  submitJob,
  withdrawJob,
} from '../../../../dev/harness/jobFixtures';
import {
  FAILING_LISTENERS,
  overrideApi,
  STALLED_LISTENERS,
} from '../../../../dev/harness/serviceOverrides';
import { addCalendarDays, getToday } from '../../../domain/dates';
import type { Job } from '../../../domain/documents';
import DeclineSheet from '../components/DeclineSheet';

export default { title: 'Jobs/Today' };

const today = getToday();
const scenario = buildDispatchedScenario();

function getJob(index: number, fields: Partial<Job> = {}): Job {
  return { ...pickCyclic(scenario.jobs, index), ...fields };
}

export const StartOfDay = defineAppStory({ scenario });

export const OfflineWithPending = defineAppStory({
  scenario,
  async preparePhone(phone) {
    await phone.enqueueAction([buildStartJob(getJob(1))]);
    await phone.setOnline(false);
    await submitJob(phone, getJob(0), { photoCount: 2 });
    await storeDraft(phone, getJob(1), { photoCount: 1 });
  },
});

export const SeveralOffers = defineAppStory({
  scenario: {
    ...scenario,
    jobs: [
      getJob(0),
      getJob(1),
      getJob(2, { status: 'offered', date: addCalendarDays(today, 1) }),
      getJob(3, { status: 'offered', date: addCalendarDays(today, 8), window_end: null }),
      getJob(4),
    ],
  },
});

export const Declining = defineAppStory({
  scenario,
  overlay: <DeclineSheet job={getJob(4)} onClose={() => {}} />,
});

export const OpenWindowsAndOverdue = defineAppStory({
  scenario: {
    ...scenario,
    jobs: [
      getJob(0, { window_start: null }),
      getJob(1, { status: 'in_progress', date: addCalendarDays(today, -1) }),
      getJob(2, { window_end: null }),
      getJob(3, { window_start: null, window_end: null }),
      getJob(4, { status: 'declined' }),
    ],
  },
});

export const OverdueCompletedOffline = defineAppStory({
  scenario: { ...scenario, jobs: [getJob(0, { date: addCalendarDays(today, -1) }), getJob(1)] },
  network: 'offline',
  preparePhone: phone => submitJob(phone, getJob(0), {}),
});

export const OrphanedWork = defineAppStory({
  scenario: { ...scenario, jobs: scenario.jobs.slice(0, 4) },
  network: 'offline',
  async preparePhone(phone) {
    await submitJob(phone, getJob(0), {});
    await storeDraft(phone, getJob(1), { notes: 'Relief valve is weeping.' });
    await withdrawJob(phone, getJob(0));
    await withdrawJob(phone, getJob(1));
    await phone.setOnline(true);
  },
});

export const LongNamesAndSixtyJobs = defineAppStory({
  scenario: {
    ...scenario,
    customers: scenario.customers.slice(1).map(customer => ({
      ...customer,
      name: `${customer.name} and Partners Residential Property Management Limited`,
      address: `Flat 12 The Old Wesleyan Methodist Chapel, ${customer.address}`,
    })),
    jobs: [
      getJob(0),
      getJob(4),
      ...Array.from({ length: 59 }, (_, index) => getJob(1 + (index % 3), { id: `job-${index}` })),
    ],
  },
});

export const MalformedDocuments = defineAppStory({
  scenario,
  overrideServices: overrideApi(api => ({
    subscribeToQuery: (query, observer) =>
      api.subscribeToQuery(query, {
        ...observer,
        onSnapshot: snapshot =>
          observer.onSnapshot({ ...snapshot, malformedIds: new Set(['job']) }),
      }),
  })),
});

export const Empty = defineAppStory({
  scenario: {
    ...scenario,
    jobs: scenario.jobs.filter(job => job.date > addCalendarDays(today, 1)),
  },
});

export const NoJobsAtAll = defineAppStory({ scenario: { profile: scenario.profile } });

export const FirstLoad = defineAppStory({ scenario, overrideServices: STALLED_LISTENERS });

export const CustomersLoading = defineAppStory({ scenario, overrideServices: STALLED_CUSTOMERS });

export const NotDownloaded = defineAppStory({ scenario, network: 'neverConnected' });

export const LoadFailed = defineAppStory({ scenario, overrideServices: FAILING_LISTENERS });
