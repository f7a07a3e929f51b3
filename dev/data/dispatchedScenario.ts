import { addCalendarDays, getToday, type CalendarDate } from '../../src/domain/dates';
import type { Customer, Job, Photo } from '../../src/domain/documents';
import { buildCustomer, buildJob, buildPhoto, buildProfile } from './builders';
import {
  buildSampleCustomer,
  DISTRICTS,
  listOtherWeekdays,
  pickCyclic,
  toEpochMs,
} from './sampleValues';
import type { Scenario } from './scenario';

interface JobSample {
  customer: Partial<Customer>;
  job: Partial<Job>;
  photoKeys?: string[];
}

const TODAY_SAMPLES: JobSample[] = [
  {
    customer: {
      name: 'Alan Whitaker',
      address: '41 Church Lane, Adel, LS16 8DE',
      lat: 53.8566,
      lng: -1.5851,
      phone: '07700 900411',
    },
    job: {
      window_start: '08:00',
      window_end: '09:30',
      description: 'Annual boiler service and landlord certificate.',
    },
  },
  {
    customer: {
      name: 'Helen Marsh',
      address: '17 Victoria Road, Headingley, LS6 1AS',
      lat: 53.8156,
      lng: -1.5689,
      phone: '07700 900412',
      access_notes: 'Boiler is in the cellar. Key safe by the side door, code 2580.',
    },
    job: {
      window_start: '10:00',
      window_end: '12:00',
      description:
        'Boiler losing pressure overnight. Check the relief valve and the hall radiator. Park on the drive.',
    },
    photoKeys: ['samples/boiler.jpg', 'samples/radiator.jpg'],
  },
  {
    customer: {
      name: 'The Corner Café',
      address: '2 Market Street, Otley, LS21 3AF',
      lat: 53.9051,
      lng: -1.6929,
      phone: '07700 900413',
    },
    job: {
      window_start: '12:30',
      window_end: '13:30',
      description: 'Kitchen water heater keeps tripping. Ask for Marta.',
    },
  },
  {
    customer: {
      name: 'Tom Okafor',
      address: '63 Wood Lane, Chapel Allerton, LS7 3QF',
      lat: 53.8313,
      lng: -1.5405,
      phone: '07700 900414',
    },
    job: {
      window_start: '14:00',
      window_end: '15:00',
      description: 'Fit a wireless thermostat. The customer has the unit.',
    },
  },
  {
    customer: {
      name: 'Priya Nair',
      address: '8 Orchard Close, Horsforth, LS18 5DQ',
      lat: 53.8425,
      lng: -1.6374,
      phone: '07700 900415',
    },
    job: {
      status: 'offered',
      window_start: '15:30',
      window_end: '17:00',
      description: 'No hot water since Sunday. Boiler shows F28.',
    },
  },
];

const TASKS = [
  {
    description: 'Annual boiler service.',
    notes: 'Serviced and flue tested. All readings within limits.',
  },
  { description: 'Radiators cold upstairs.', notes: 'Bled the system and freed two stuck valves.' },
  {
    description: 'Leak under the hot water cylinder.',
    notes: 'Replaced the drain cock. Dry after 30 minutes.',
  },
  {
    description: 'Quote for a new combi boiler.',
    notes: 'Measured up. A 30 kW combi fits in the same place.',
  },
  {
    description: 'Pump is noisy when the heating starts.',
    notes: 'Fitted a new pump and added inhibitor.',
  },
];

const WINDOWS = [
  { window_start: '08:30', window_end: '10:00' },
  { window_start: '10:30', window_end: '12:30' },
  { window_start: '13:00', window_end: null },
  { window_start: null, window_end: null },
];

function buildOtherDaySamples(today: CalendarDate): JobSample[] {
  return listOtherWeekdays(today, -14, 16).flatMap((date, dayIndex) =>
    WINDOWS.slice(0, pickCyclic([3, 4, 2, 3], dayIndex)).map((window, windowIndex) => {
      const index = dayIndex * WINDOWS.length + windowIndex;
      const { description, notes } = pickCyclic(TASKS, index);
      const completion: Partial<Job> = {
        status: 'completed',
        notes,
        completed_at: toEpochMs(date, window.window_end ?? '16:00'),
      };
      return {
        customer: buildSampleCustomer(
          pickCyclic(DISTRICTS, index + dayIndex),
          500 + index,
          index % 15,
        ),
        job: { date, description, ...window, ...(date < today && completion) },
      };
    }),
  );
}

export type DispatchedScenario = Scenario & { customers: Customer[]; jobs: Job[]; photos: Photo[] };

/** A heating engineer in Leeds with a month of work. Today's 5 jobs come first in each list. */
export function buildDispatchedScenario(today = getToday()): DispatchedScenario {
  const scenario: DispatchedScenario = {
    profile: buildProfile({ name: 'Alex Morgan', role: 'dispatched' }),
    customers: [],
    jobs: [],
    photos: [],
  };
  const takenAt = toEpochMs(addCalendarDays(today, -1), '16:10');

  for (const sample of [...TODAY_SAMPLES, ...buildOtherDaySamples(today)]) {
    const customer = buildCustomer(sample.customer);
    const job = buildJob({ customer_id: customer.id, date: today, ...sample.job });
    scenario.customers.push(customer);
    scenario.jobs.push(job);
    sample.photoKeys?.forEach((key, index) =>
      scenario.photos.push(
        buildPhoto({ job_id: job.id, storage_key: key, taken_at: takenAt + index }),
      ),
    );
  }
  return scenario;
}
