import { buildJob, buildVisit } from '../../../dev/data/builders';
import {
  findScheduledVisit,
  getDayProgress,
  getDayTotals,
  sortJobs,
  sortVisits,
} from '../schedule';

function buildVisits(...statuses) {
  return statuses.map((status, index) =>
    buildVisit({ id: `visit-${index + 1}`, status, price_pence: 1000 }),
  );
}

function getIds(documents) {
  return documents.map(document => document.id);
}

test('the day totals include skipped visits and exclude moved ones', () => {
  const visits = buildVisits('scheduled', 'done', 'skipped', 'moved');

  expect(getDayTotals(visits, new Map())).toEqual({ visitCount: 3, valuePence: 3000 });
});

test('the day value uses a price that the worker changed', () => {
  const visit = buildVisit({ price_pence: 2000 });

  expect(getDayTotals([visit], new Map([[visit.id, { price_pence: 800 }]])).valuePence).toBe(800);
});

test('the day progress counts each status and values the done visits', () => {
  expect(getDayProgress(buildVisits('done', 'done', 'skipped', 'scheduled'))).toEqual({
    counts: { scheduled: 1, done: 2, skipped: 1, moved: 0 },
    donePence: 2000,
  });
});

describe('sortVisits', () => {
  test('orders one round by seq', () => {
    const visits = [buildVisit({ id: 'b', seq: 10 }), buildVisit({ id: 'a', seq: 9 })];

    expect(getIds(sortVisits(visits))).toEqual(['a', 'b']);
  });

  test('groups two rounds whose seq values interleave', () => {
    const visits = [
      buildVisit({ id: 'a1', round_id: 'a', seq: 1 }),
      buildVisit({ id: 'b1', round_id: 'b', seq: 1 }),
      buildVisit({ id: 'a2', round_id: 'a', seq: 2 }),
      buildVisit({ id: 'b2', round_id: 'b', seq: 2 }),
    ];

    expect(getIds(sortVisits(visits))).toEqual(['a1', 'a2', 'b1', 'b2']);
  });

  test('keeps a visit that was moved in at the end, apart from its round', () => {
    const visits = [
      buildVisit({ id: 'copy', round_id: 'a', seq: 3, moved_from_id: 'original' }),
      buildVisit({ id: 'a1', round_id: 'a', seq: 1 }),
      buildVisit({ id: 'b1', round_id: 'b', seq: 2 }),
    ];

    expect(getIds(sortVisits(visits))).toEqual(['a1', 'b1', 'copy']);
  });
});

describe('findScheduledVisit', () => {
  test.each([
    ['returns the start visit when it is scheduled', ['scheduled', 'scheduled'], 'visit-2'],
    [
      'passes over closed visits',
      ['scheduled', 'done', 'skipped', 'moved', 'scheduled'],
      'visit-5',
    ],
    ['wraps round to an earlier visit', ['scheduled', 'done', 'done'], 'visit-1'],
    ['starts from the first visit when the start visit is absent', ['scheduled'], 'visit-1'],
    ['returns undefined when none is scheduled', ['done', 'skipped'], undefined],
  ])('%s', (_name, statuses, expectedId) => {
    expect(findScheduledVisit(buildVisits(...statuses), 'visit-2')?.id).toBe(expectedId);
  });
});

test('sortJobs orders by time, then untimed jobs, then declined jobs', () => {
  const jobs = [
    buildJob({ id: 'declined', status: 'declined', window_start: '07:00' }),
    buildJob({ id: 'untimed' }),
    buildJob({ id: 'afternoon', window_start: '13:00' }),
    buildJob({ id: 'morning', window_start: '08:00' }),
  ];

  expect(getIds(sortJobs(jobs))).toEqual(['morning', 'afternoon', 'untimed', 'declined']);
});
