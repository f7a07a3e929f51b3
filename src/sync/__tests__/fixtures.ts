import { buildCustomer, buildJob, buildProfile, buildVisit } from '../../../dev/data/builders';
import { buildCompleteJob, buildUploadPhoto } from '../../../dev/data/mutationBuilders';
import { FakePhone, flushMicrotasks } from '../../../dev/harness/FakePhone';

export const customer = buildCustomer({ id: 'customer-1' });
export const otherCustomer = buildCustomer({ id: 'customer-2' });
export const visit = buildVisit({ id: 'visit-1', customer_id: customer.id, seq: 1 });
export const otherVisit = buildVisit({ id: 'visit-2', customer_id: otherCustomer.id, seq: 2 });
export const job = buildJob({ id: 'job-1', customer_id: customer.id, status: 'in_progress' });

afterEach(() => jest.clearAllTimers());

export function startRoundPhone({ documents = {}, ...options } = {}) {
  const scenario = {
    profile: buildProfile(),
    customers: [customer, otherCustomer],
    visits: [visit, otherVisit],
    ...documents,
  };
  return FakePhone.startPhone({ scenario, ...options });
}

export function startDispatchedPhone(options = {}) {
  const scenario = {
    profile: buildProfile({ role: 'dispatched' }),
    customers: [customer],
    jobs: [job],
  };
  return FakePhone.startPhone({ scenario, ...options });
}

export async function completeJobWithPhotos(phone: FakePhone, photoIds: string[]) {
  for (const photoId of photoIds) {
    await phone.services.photoFiles.savePhoto('worker-1', photoId, `file:///${photoId}.jpg`);
  }
  await phone.enqueueAction([
    buildCompleteJob(job),
    ...photoIds.map(id => buildUploadPhoto(job, id)),
  ]);
}

export async function advanceClock(durationMs: number) {
  await jest.advanceTimersByTimeAsync(durationMs);
  await flushMicrotasks();
}

export function getShownStatus(phone: FakePhone, visitId = visit.id) {
  return phone.getState().documents.visits.get(visitId)?.status;
}

export function getServerStatus(phone: FakePhone, visitId = visit.id) {
  return phone.server.documents.visits.get(visitId)?.status;
}
