import { addCalendarDays, getToday } from '../../src/domain/dates';
import type { Visit } from '../../src/domain/documents';
import type { Mutation } from '../../src/domain/mutations/mutation';
import { selectDayVisits } from '../../src/store/scheduleSelectors';
import { flushMicrotasks, type FakePhone } from '../harness/FakePhone';
import { buildMessage } from './builders';
import { buildDayScenario } from './dayScenario';
import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
} from './mutationBuilders';
import type { RoundScenario } from './roundScenario';
import { buildSampleCustomer, DISTRICTS, pickCyclic } from './sampleValues';

// Data for the stories of Today, Run mode and the day summary.

const ACTION_BUILDERS = {
  done: visit => [buildCompleteVisit(visit)],
  cash: visit => buildPaidVisitAction(visit, 'cash'),
  transfer: visit => buildPaidVisitAction(visit, 'transfer'),
  skip: visit => [buildSkipVisit(visit, 'Gate locked')],
  move: visit => [buildMoveVisit(visit, { date: addCalendarDays(visit.date, 2) })],
} satisfies Record<string, (visit: Visit) => Mutation[]>;

type VisitAction = keyof typeof ACTION_BUILDERS;

function buildPaidVisitAction(visit: Visit, method: 'cash' | 'transfer'): Mutation[] {
  const fields = { visit_id: visit.id, amount_pence: visit.price_pence, method };
  return [buildCompleteVisit(visit), buildRecordPayment({ id: visit.customer_id }, fields)];
}

/** For `preparePhone`: applies each of `actions` to today's visit at the same index. */
export function applyVisitActions(
  actions: VisitAction[],
  { isUndoable = false } = {},
): (phone: FakePhone) => Promise<void> {
  return async phone => {
    const visits = selectDayVisits(phone.getState(), getToday());
    for (const [index, action] of actions.entries()) {
      const mutations = ACTION_BUILDERS[action](pickCyclic(visits, index));
      await phone.getEngine().actions.enqueueAction(mutations, { isUndoable });
    }
    await flushMicrotasks();
  };
}

/** For `preparePhone`: skips the first visit offline while the office completes it. */
export async function causeRejectedSkip(phone: FakePhone): Promise<void> {
  const visit = pickCyclic(selectDayVisits(phone.getState(), getToday()), 0);
  await phone.setOnline(false);
  await phone.enqueueAction([buildSkipVisit(visit)]);
  phone.server.updateDocument('visits', visit.id, { status: 'done' });
  await phone.setOnline(true);
}

export function repeatActions(pattern: VisitAction[], count: number): VisitAction[] {
  return Array.from({ length: count }, (_, index) => pickCyclic(pattern, index));
}

export function buildSixtyVisitScenario(): RoundScenario {
  return buildDayScenario(
    Array.from({ length: 60 }, (_, index) => ({
      customer: buildSampleCustomer(pickCyclic(DISTRICTS, 0), index * 2, index),
      price_pence: pickCyclic([1200, 1500, 1850], index),
    })),
  );
}

export function buildLongTextScenario(): RoundScenario {
  const scenario = buildDayScenario([
    {
      price_pence: 124_550,
      customer: {
        name: 'The Reverend Dr Bartholomew Featherstonehaugh-Cholmondeley',
        address: 'Flat 12, The Old Wesleyan Chapel Schoolhouse, Upper Gledhow, LS8 1JT',
        access_notes:
          'Ring the caretaker first. Park behind the hall, not on the gravel. The outside tap is under the fire escape and needs the square key from the porch.',
        balance_pence: 249_100,
      },
    },
    { customer: { name: 'Roundhay & District Community Association' }, price_pence: 0 },
    { customer: { address: 'Rose Cottage, Llanfairpwllgwyngyll Road, Shadwell' } },
  ]);
  const message = buildMessage({
    customer_id: pickCyclic(scenario.customers, 0).id,
    body: 'Please skip the vestry windows this time, the scaffolding is still up and the builders say it will be another fortnight at least.',
  });
  return { ...scenario, messages: [message] };
}

/** In order: no coordinates or phone, no address, no customer, and a complete visit. */
export function buildMissingFieldsScenario(): RoundScenario {
  return buildDayScenario([
    { customer: { name: 'Joan Hartley', lat: null, lng: null, phone: null } },
    { customer: { name: 'Imran Shah', address: '' } },
    { customer_id: 'deleted-customer' },
    { customer: { name: 'Claire Dunn' } },
  ]);
}
