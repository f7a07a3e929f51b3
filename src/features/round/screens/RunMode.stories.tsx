import type { ReactElement } from 'react';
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
import { pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import type { FakePhone } from '../../../../dev/harness/FakePhone';
import { useAccountState } from '../../../store/accountStore';
import VisitListModal from '../components/VisitListModal';
import VisitSheet from '../components/VisitSheet';
import { selectRunMode } from '../selectors';

export default { title: 'Round/Run mode' };

/** Run mode must be showing a visit before the office removes it. */
const REMOVAL_DELAY_MS = 300;

const scenario = buildRoundScenario();
const fourthVisit = pickCyclic(scenario.visits, 3);
const closeThreeVisits = applyVisitActions(['cash', 'done', 'skip']);

function defineRunStory(
  visitIndex: number,
  options: Partial<FakeAppOptions> = {},
): ReturnType<typeof defineAppStory> {
  const visitId = (options.scenario ?? scenario).visits?.[visitIndex]?.id;
  return defineAppStory({
    scenario,
    ...options,
    routes: [{ name: 'RunMode', params: { visitId } }],
  });
}

function changePrice(phone: FakePhone): Promise<void> {
  const { records } = phone.getEngine();
  return records.updateRecord('visitDrafts', fourthVisit.id, () => ({ price_pence: 800 }));
}

function OpenVisitList(): ReactElement {
  const data = useAccountState(state => selectRunMode(state, state.today, fourthVisit.id));
  return <VisitListModal data={data} onSelectVisit={() => {}} onClose={() => {}} />;
}

export const FirstVisit = defineRunStory(0);

export const InProgress = defineRunStory(3, { preparePhone: closeThreeVisits });

export const OfflineAfterSkip = defineRunStory(3, {
  network: 'offline',
  preparePhone: applyVisitActions(['cash', 'done', 'skip'], { isUndoable: true }),
});

export const DoneVisit = defineRunStory(1, { network: 'offline', preparePhone: closeThreeVisits });

export const SkippedVisit = defineRunStory(2, { preparePhone: closeThreeVisits });

export const MovedVisit = defineRunStory(0, { preparePhone: applyVisitActions(['move']) });

export const Rejected = defineRunStory(0, { preparePhone: causeRejectedSkip });

export const ChangedPrice = defineRunStory(3, { preparePhone: changePrice });

export const PriceSheet = defineRunStory(3, {
  preparePhone: changePrice,
  overlay: <VisitSheet kind="price" visit={fourthVisit} onClose={() => {}} />,
});

export const SkipSheet = defineRunStory(3, {
  preparePhone: closeThreeVisits,
  overlay: <VisitSheet kind="skip" visit={fourthVisit} onClose={() => {}} />,
});

export const MoveSheet = defineRunStory(3, {
  overlay: <VisitSheet kind="move" visit={fourthVisit} onClose={() => {}} />,
});

export const VisitList = defineRunStory(3, {
  preparePhone: closeThreeVisits,
  overlay: <OpenVisitList />,
});

export const WithoutMap = defineRunStory(3, {
  overrideServices: () => ({ MapView: null }),
  preparePhone: closeThreeVisits,
});

export const MissingCoordinates = defineRunStory(0, { scenario: buildMissingFieldsScenario() });

export const MissingCustomer = defineRunStory(2, { scenario: buildMissingFieldsScenario() });

export const LongText = defineRunStory(0, { scenario: buildLongTextScenario() });

export const ZeroPrice = defineRunStory(1, { scenario: buildLongTextScenario() });

export const SixtyVisits = defineRunStory(22, {
  scenario: buildSixtyVisitScenario(),
  preparePhone: applyVisitActions(repeatActions(['cash', 'done', 'cash', 'skip', 'move'], 22)),
});

export const VisitRemoved = defineRunStory(3, {
  preparePhone(phone) {
    setTimeout(() => phone.server.deleteDocument('visits', fourthVisit.id), REMOVAL_DELAY_MS);
  },
});

export const EmptyDay = defineRunStory(0, { scenario: buildDayScenario(0) });
