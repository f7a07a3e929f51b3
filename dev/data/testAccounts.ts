import { getToday } from '../../src/domain/dates';
import { buildProfile } from './builders';
import { buildDispatchedScenario } from './dispatchedScenario';
import { buildRoundScenario } from './roundScenario';
import type { Scenario } from './scenario';

export const TEST_PASSWORD = 'dayround-dev';

export const ENGINEER_PROFILE = buildProfile({
  id: 'alex',
  email: 'alex@example.com',
  name: 'Alex Morgan',
  role: 'dispatched',
  org_id: 'aire-valley',
});

export const CLEANER_PROFILE = buildProfile({
  id: 'sam',
  email: 'sam@example.com',
  name: 'Sam Carter',
  role: 'round',
  org_id: 'aire-valley',
});

const EMPTY_DAY_PROFILE = buildProfile({
  id: 'jo',
  email: 'jo@example.com',
  name: 'Jo Whitfield',
  role: 'round',
  org_id: 'clearview',
});

const NEW_STARTER_PROFILE = buildProfile({
  id: 'chris',
  email: 'chris@example.com',
  name: 'Chris Dale',
  role: 'dispatched',
  org_id: 'clearview',
});

export function buildTestAccounts(): { description: string; scenario: Scenario }[] {
  const secondRound = buildRoundScenario();
  return [
    {
      description: 'Heating engineer, with a day of jobs',
      scenario: { ...buildDispatchedScenario(), profile: ENGINEER_PROFILE },
    },
    {
      description: 'Window cleaner, with a round of 12 stops',
      scenario: { ...buildRoundScenario(), profile: CLEANER_PROFILE },
    },
    {
      description: 'Window cleaner in a second organisation, with an empty day',
      scenario: {
        ...secondRound,
        profile: EMPTY_DAY_PROFILE,
        visits: secondRound.visits.filter(visit => visit.date !== getToday()),
      },
    },
    {
      description: 'Engineer in the second organisation, with no jobs',
      scenario: { profile: NEW_STARTER_PROFILE },
    },
  ];
}
