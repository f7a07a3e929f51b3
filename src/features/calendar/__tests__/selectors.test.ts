import { buildJob, buildProfile, buildVisit } from '../../../../dev/data/builders';
import { startRoundPhone } from '../../../sync/__tests__/fixtures';
import { selectCalendarWeek } from '../selectors';

async function loadWeek(documents, weekStart = '2027-01-11') {
  const phone = await startRoundPhone({ documents });
  return selectCalendarWeek(phone.getState(), weekStart);
}

test('totals the visits from Monday to Sunday', async () => {
  const dates = ['2027-01-10', '2027-01-11', '2027-01-17', '2027-01-18'];

  const week = await loadWeek({
    visits: dates.map(date => buildVisit({ date, price_pence: 1250 })),
  });

  expect(week).toMatchObject({ count: 2, valuePence: 2500 });
});

test('counts done and skipped visits, but not moved ones', async () => {
  const visits = ['done', 'skipped', 'moved'].map(status => buildVisit({ status }));

  const week = await loadWeek({ visits });

  expect(week.days[1]).toEqual({ date: '2027-01-12', count: 2, valuePence: 4000 });
});

test('counts jobs without a value, leaving out declined ones', async () => {
  const jobs = ['offered', 'completed', 'declined'].map(status => buildJob({ status }));

  const week = await loadWeek({ profile: buildProfile({ role: 'dispatched' }), jobs });

  expect(week).toMatchObject({ count: 2, valuePence: null });
});

test('ends on Sunday in the week that the clocks go back', async () => {
  const week = await loadWeek({}, '2027-10-25');

  expect(week.days.at(-1).date).toBe('2027-10-31');
});
