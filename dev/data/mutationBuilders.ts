import type { Customer, Job, Visit } from '../../src/domain/documents';
import type { MutationOf, PayloadOf } from '../../src/domain/mutations/mutation';
import { addCalendarDays } from '../../src/domain/dates';
import { generateId } from '../../src/utils/ids';

export function buildAcceptJob(job: Job): MutationOf<'acceptJob'> {
  return { kind: 'acceptJob', payload: { job_id: job.id, customer_id: job.customer_id } };
}

export function buildDeclineJob(job: Job, reason: string | null = null): MutationOf<'declineJob'> {
  return { kind: 'declineJob', payload: { job_id: job.id, customer_id: job.customer_id, reason } };
}

export function buildStartJob(job: Job): MutationOf<'startJob'> {
  return { kind: 'startJob', payload: { job_id: job.id, customer_id: job.customer_id } };
}

export function buildCompleteJob(
  job: Job,
  fields: Partial<PayloadOf<'completeJob'>> = {},
): MutationOf<'completeJob'> {
  return {
    kind: 'completeJob',
    payload: {
      job_id: job.id,
      customer_id: job.customer_id,
      notes: 'All done',
      completed_at: Date.now(),
      ...fields,
    },
  };
}

export function buildUploadPhoto(job: Job, photoId = generateId()): MutationOf<'uploadPhoto'> {
  const photo = { id: photoId, width: 1600, height: 1200, taken_at: Date.now(), label: null };
  return { kind: 'uploadPhoto', payload: { job_id: job.id, customer_id: job.customer_id, photo } };
}

export function buildSkipVisit(
  visit: Visit,
  reason: string | null = null,
): MutationOf<'skipVisit'> {
  return {
    kind: 'skipVisit',
    payload: { visit_id: visit.id, customer_id: visit.customer_id, reason },
  };
}

export function buildMoveVisit(
  visit: Visit,
  fields: Partial<PayloadOf<'moveVisit'>> = {},
): MutationOf<'moveVisit'> {
  return {
    kind: 'moveVisit',
    payload: {
      visit_id: visit.id,
      customer_id: visit.customer_id,
      copy_id: generateId(),
      date: addCalendarDays(visit.date, 1),
      seq: visit.seq,
      ...fields,
    },
  };
}

export function buildCompleteVisit(
  visit: Visit,
  fields: Partial<PayloadOf<'completeVisit'>> = {},
): MutationOf<'completeVisit'> {
  return {
    kind: 'completeVisit',
    payload: {
      visit_id: visit.id,
      customer_id: visit.customer_id,
      done_at: Date.now(),
      price_pence: null,
      ...fields,
    },
  };
}

export function buildRecordPayment(
  customer: Pick<Customer, 'id'>,
  fields: Partial<PayloadOf<'recordPayment'>> = {},
): MutationOf<'recordPayment'> {
  return {
    kind: 'recordPayment',
    payload: {
      payment_id: generateId(),
      customer_id: customer.id,
      visit_id: null,
      amount_pence: 2000,
      method: 'cash',
      provider_ref: null,
      taken_at: Date.now(),
      ...fields,
    },
  };
}
