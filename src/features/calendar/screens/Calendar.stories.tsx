import { buildCustomer, buildVisit } from '../../../../dev/data/builders';
import { buildDispatchedScenario } from '../../../../dev/data/dispatchedScenario';
import { buildMoveVisit } from '../../../../dev/data/mutationBuilders';
import { buildRoundScenario } from '../../../../dev/data/roundScenario';
import { pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import { FAILING_LISTENERS, STALLED_LISTENERS } from '../../../../dev/harness/serviceOverrides';
import { addCalendarDays, getToday, getWeekStart, type CalendarDate } from '../../../domain/dates';

export default { title: 'Calendar/Week' };

const scenario = buildRoundScenario();
const options = { scenario, tab: 'Calendar' } as const;

function getDateAfterMonday(dayCount: number): CalendarDate {
  return addCalendarDays(getWeekStart(getToday()), dayCount);
}

export const Round = defineAppStory({ ...options, tabParams: { date: getDateAfterMonday(3) } });

export const Dispatched = defineAppStory({ ...options, scenario: buildDispatchedScenario() });

export const LastWeek = defineAppStory({ ...options, tabParams: { date: getDateAfterMonday(-3) } });

export const EmptyDay = defineAppStory({ ...options, tabParams: { date: getDateAfterMonday(12) } });

export const MovedOffline = defineAppStory({
  ...options,
  network: 'offline',
  preparePhone: phone =>
    phone.enqueueAction(
      scenario.visits.slice(0, 2).map(visit => buildMoveVisit(visit)),
      { isUndoable: true },
    ),
});

export const FirstLoad = defineAppStory({ ...options, overrideServices: STALLED_LISTENERS });

export const NotDownloaded = defineAppStory({
  ...options,
  network: 'offline',
  tabParams: { date: getDateAfterMonday(77) },
});

export const LoadError = defineAppStory({ ...options, overrideServices: FAILING_LISTENERS });

const customers = [
  buildCustomer({
    name: 'Dr Wilhelmina Featherstonehaugh-Cholmondeley',
    address: 'The Old Coach House at Upper Gledhow Valley Farm, Roundhay',
  }),
  ...scenario.customers,
];

export const FourFigureValues = defineAppStory({
  ...options,
  scenario: {
    profile: scenario.profile,
    customers,
    visits: [60, 121, 45, 87, 101, 9, 55].flatMap((visitCount, dayIndex) =>
      Array.from({ length: visitCount }, (_, index) =>
        buildVisit({
          customer_id: pickCyclic(customers, index).id,
          date: getDateAfterMonday(dayIndex),
          seq: index + 1,
          price_pence: 1975,
        }),
      ),
    ),
  },
});
