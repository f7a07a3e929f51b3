import { buildPayment, buildProfile } from '../../../dev/data/builders';
import {
  buildCompleteVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../dev/data/mutationBuilders';
import { EMPTY_DOCUMENT_SET } from '../../domain/documentSet';
import { OutboxReplay } from '../outbox/OutboxReplay';
import { customer, otherVisit, visit } from './fixtures';

function buildDocumentSet(documents) {
  const collections = Object.entries(documents).map(([collection, values]) => [
    collection,
    new Map(values.map(document => [document.id, document])),
  ]);
  return { ...EMPTY_DOCUMENT_SET, ...Object.fromEntries(collections) };
}

function getReplayedBalance(documents, mutation) {
  const result = new OutboxReplay(buildProfile()).getDocuments(buildDocumentSet(documents), [
    { ...mutation, status: 'pending' },
  ]);
  return result.customers.get(customer.id).balance_pence;
}

const doneVisit = { ...visit, status: 'done', done_at: 1000 };
const chargedCustomer = { ...customer, balance_pence: 2000, balance_entry_ids: [visit.id] };

test.each([
  ['neither document', visit, customer],
  ['only the visit', doneVisit, customer],
  ['only the customer', visit, chargedCustomer],
  ['both documents', doneVisit, chargedCustomer],
])('charges once when %s has arrived', (_description, cachedVisit, cachedCustomer) => {
  const documents = { visits: [cachedVisit], customers: [cachedCustomer] };

  expect(getReplayedBalance(documents, buildCompleteVisit(visit, { done_at: 1000 }))).toBe(2000);
});

const payment = buildPayment({ amount_pence: 500 });
const creditedCustomer = { ...customer, balance_pence: 1500, balance_entry_ids: [payment.id] };

test.each([
  ['neither document', [], chargedCustomer],
  ['only the payment', [payment], chargedCustomer],
  ['only the customer', [], creditedCustomer],
  ['both documents', [payment], creditedCustomer],
])('credits once when %s has arrived', (_description, payments, cachedCustomer) => {
  const mutation = buildRecordPayment(customer, { payment_id: payment.id, amount_pence: 500 });

  expect(getReplayedBalance({ payments, customers: [cachedCustomer] }, mutation)).toBe(1500);
});

test('keeps the identity of a replayed document when another document changes', () => {
  const replay = new OutboxReplay(buildProfile());
  const outbox = [{ ...buildSkipVisit(visit), status: 'pending' }];
  const before = replay.getDocuments(buildDocumentSet({ visits: [visit] }), outbox);

  const after = replay.getDocuments(buildDocumentSet({ visits: [visit, otherVisit] }), outbox);

  expect(after.visits.get(visit.id)).toBe(before.visits.get(visit.id));
});
