import { buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import { flushMicrotasks } from '../../../../dev/harness/FakePhone';
import { formatMoney } from '../../../domain/money';
import { completeJobWithPhotos, customer, job } from '../../../sync/__tests__/fixtures';

export function formatPounds(amountPence) {
  return formatMoney(amountPence, 'GBP');
}

/** Records £20 offline, while the balance on the server falls to `serverBalancePence`. */
export async function rejectPayment(phone, serverBalancePence, paymentFields = {}) {
  phone.server.updateDocument('customers', customer.id, { balance_pence: 2000 });
  await flushMicrotasks();
  await phone.setOnline(false);
  await phone.enqueueAction([buildRecordPayment(customer, paymentFields)]);
  phone.server.updateDocument('customers', customer.id, { balance_pence: serverBalancePence });
  await phone.setOnline(true);
}

/** Completes the job offline with 2 photos, while the office withdraws it. */
export async function rejectJobCompletion(phone) {
  await phone.setOnline(false);
  await completeJobWithPhotos(phone, ['photo-1', 'photo-2']);
  phone.server.deleteDocument('jobs', job.id);
  await phone.setOnline(true);
}
