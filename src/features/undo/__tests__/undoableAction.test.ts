import {
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../../dev/data/mutationBuilders';
import { startDay } from '../../../../tests/support/startDay';
import { selectUndoableAction } from '../undoableAction';

function buildTransfer(visit) {
  return buildRecordPayment({ id: visit.customer_id }, { visit_id: visit.id, method: 'transfer' });
}

test.each([
  ['1 Mill Lane done', ([visit]) => [buildCompleteVisit(visit)]],
  [
    '1 Mill Lane done, £20 transfer',
    ([visit]) => [buildCompleteVisit(visit), buildTransfer(visit)],
  ],
  ['£20 transfer from Customer 1', ([visit]) => [buildTransfer(visit)]],
  ['Skipped 1 Mill Lane', ([visit]) => [buildSkipVisit(visit)]],
  ['Moved 1 Mill Lane to Friday', ([visit]) => [buildMoveVisit(visit, { date: '2027-01-15' })]],
  ['Moved 1 Mill Lane to Tue 19 Jan', ([visit]) => [buildMoveVisit(visit, { date: '2027-01-19' })]],
  ['Moved 2 stops to tomorrow', visits => visits.map(visit => buildMoveVisit(visit))],
])('describes an action as %j', async (expected, buildMutations) => {
  const { phone, visits } = await startDay([{ customer: { balance_pence: 2000 } }, {}]);

  await phone.enqueueAction(buildMutations(visits), { isUndoable: true });

  expect(selectUndoableAction(phone.getState()).message).toBe(expected);
});

test('an action that was enqueued without an undo window is not offered', async () => {
  const { phone, visits } = await startDay(1);
  await phone.setOnline(false);

  await phone.enqueueAction([buildCompleteVisit(visits[0])]);

  expect(selectUndoableAction(phone.getState())).toBeNull();
});
