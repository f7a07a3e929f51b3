import {
  buildAcceptJob,
  buildCompleteJob,
  buildCompleteVisit,
  buildDeclineJob,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
  buildStartJob,
  buildUploadPhoto,
} from '../../../../dev/data/mutationBuilders';
import { customer, job, visit } from '../../../sync/__tests__/fixtures';
import { getEntryTitle } from '../outboxText';
import { formatPounds } from './fixtures';

test.each([
  ['Job accepted · Joan Hartley', buildAcceptJob(job)],
  ['Job declined · Joan Hartley', buildDeclineJob(job)],
  ['Job started · Joan Hartley', buildStartJob(job)],
  ['Job completed · Joan Hartley', buildCompleteJob(job)],
  ['Photo · Joan Hartley', buildUploadPhoto(job)],
  ['Skipped · 3 Lidgett Park Road', buildSkipVisit(visit)],
  ['Move to Wed 13 Jan · 3 Lidgett Park Road', buildMoveVisit(visit)],
  ['Done · 3 Lidgett Park Road', buildCompleteVisit(visit)],
  ['Done for £12.50 · 3 Lidgett Park Road', buildCompleteVisit(visit, { price_pence: 1250 })],
  ['£20 cash · Joan Hartley', buildRecordPayment(customer)],
  ['Reply read · Joan Hartley', { kind: 'markMessageRead', payload: {} }],
])('titles an item %p', (expectedTitle, item) => {
  expect(getEntryTitle({ item, customer }, formatPounds)).toBe(expectedTitle);
});

test('titles a visit by name when the customer has no address', () => {
  const entry = { item: buildSkipVisit(visit), customer: { ...customer, address: '' } };

  expect(getEntryTitle(entry, formatPounds)).toBe('Skipped · Joan Hartley');
});

test('titles an item whose customer has been deleted', () => {
  const entry = { item: buildRecordPayment(customer), customer: undefined };

  expect(getEntryTitle(entry, formatPounds)).toBe('£20 cash · Unknown customer');
});
