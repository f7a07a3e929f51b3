import { buildRound } from '../../../../dev/data/builders';
import { buildDayScenario } from '../../../../dev/data/dayScenario';
import { buildRoundScenario } from '../../../../dev/data/roundScenario';
import {
  applyVisitActions,
  buildLongTextScenario,
  buildMissingFieldsScenario,
  buildSixtyVisitScenario,
  causeRejectedSkip,
  repeatActions,
} from '../../../../dev/data/roundStories';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import { FAILING_LISTENERS, STALLED_LISTENERS } from '../../../../dev/harness/serviceOverrides';
import { addCalendarDays, getToday } from '../../../domain/dates';
import MoveVisitsSheet from '../components/MoveVisitsSheet';

export default { title: 'Round/Today' };

const scenario = buildRoundScenario();
const yesterday = addCalendarDays(getToday(), -1);

export const NotStarted = defineAppStory({ scenario });

export const InProgress = defineAppStory({
  scenario,
  preparePhone: applyVisitActions(['cash', 'done', 'skip']),
});

export const OfflineWithPendingItems = defineAppStory({
  scenario,
  network: 'offline',
  preparePhone: applyVisitActions(['cash', 'done', 'skip', 'move'], { isUndoable: true }),
});

export const Rejected = defineAppStory({ scenario, preparePhone: causeRejectedSkip });

export const Finished = defineAppStory({
  scenario,
  preparePhone: applyVisitActions(repeatActions(['cash', 'done', 'cash', 'skip', 'move'], 12)),
});

export const MoveRemaining = defineAppStory({
  scenario,
  preparePhone: applyVisitActions(['cash', 'done', 'skip']),
  overlay: (
    <MoveVisitsSheet
      title="Move remaining"
      visits={scenario.visits.slice(3, 12)}
      onClose={() => {}}
    />
  ),
});

const secondRound = buildRound({ name: 'Street Lane shops' });

export const TwoRounds = defineAppStory({
  scenario: {
    ...scenario,
    rounds: [...scenario.rounds, secondRound],
    visits: scenario.visits
      .slice(0, 6)
      .map(visit => (visit.seq > 2 ? { ...visit, round_id: secondRound.id } : visit)),
  },
});

export const Overdue = defineAppStory({
  scenario: {
    ...scenario,
    visits: scenario.visits
      .slice(0, 12)
      .map(visit => (visit.seq > 10 ? { ...visit, date: yesterday } : visit)),
  },
});

export const Empty = defineAppStory({ scenario: buildDayScenario(0) });

export const EmptyWithOverdue = defineAppStory({
  scenario: buildDayScenario([
    { date: yesterday, price_pence: 1600 },
    { date: yesterday },
    ...Array(13).fill({ date: addCalendarDays(getToday(), 2), price_pence: 1800 }),
  ]),
});

export const SixtyVisits = defineAppStory({
  scenario: buildSixtyVisitScenario(),
  preparePhone: applyVisitActions(repeatActions(['cash', 'done', 'cash', 'skip'], 22)),
});

export const LongText = defineAppStory({ scenario: buildLongTextScenario() });

export const MissingFields = defineAppStory({
  scenario: buildMissingFieldsScenario(),
  preparePhone: phone => phone.getEngine().store.setState({ malformedDocumentCount: 1 }),
});

export const Loading = defineAppStory({ scenario, overrideServices: STALLED_LISTENERS });

export const NotDownloaded = defineAppStory({ scenario, network: 'neverConnected' });

export const LoadFailed = defineAppStory({ scenario, overrideServices: FAILING_LISTENERS });
