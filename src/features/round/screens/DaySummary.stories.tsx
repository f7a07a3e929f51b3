import { buildRoundScenario } from '../../../../dev/data/roundScenario';
import {
  applyVisitActions,
  buildLongTextScenario,
  repeatActions,
} from '../../../../dev/data/roundStories';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';

export default { title: 'Round/Day summary' };

const options: FakeAppOptions = {
  scenario: buildRoundScenario(),
  routes: [{ name: 'DaySummary' }],
};

export const Finished = defineAppStory({
  ...options,
  preparePhone: applyVisitActions([
    'cash',
    'done',
    'skip',
    ...repeatActions(['cash', 'transfer', 'cash'], 8),
    'move',
  ]),
});

export const AllPaidOffline = defineAppStory({
  ...options,
  network: 'offline',
  preparePhone: applyVisitActions(repeatActions(['cash'], 12), { isUndoable: true }),
});

export const AllMoved = defineAppStory({
  ...options,
  preparePhone: applyVisitActions(repeatActions(['move'], 12)),
});

export const VisitAdded = defineAppStory({
  ...options,
  preparePhone: applyVisitActions(repeatActions(['cash', 'done'], 11)),
});

export const LongText = defineAppStory({
  ...options,
  scenario: buildLongTextScenario(),
  preparePhone: applyVisitActions(['done', 'skip', 'skip']),
});
