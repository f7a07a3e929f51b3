import { getToday } from '../../src/domain/dates';
import type {
  Customer,
  Job,
  Message,
  Payment,
  Photo,
  Profile,
  Round,
  Visit,
} from '../../src/domain/documents';
import { generateId } from '../../src/utils/ids';

// Builders fill every field, so that a test states only the values that matter to it.

export const ORG_ID = 'org-1';
export const WORKER_ID = 'worker-1';

export function buildProfile(fields: Partial<Profile> = {}): Profile {
  return {
    id: WORKER_ID,
    email: 'worker@example.com',
    name: 'Sam Carter',
    role: 'round',
    org_id: ORG_ID,
    currency: 'GBP',
    ...fields,
  };
}

export function buildCustomer(fields: Partial<Customer> = {}): Customer {
  return {
    id: generateId(),
    org_id: ORG_ID,
    name: 'Joan Hartley',
    address: '3 Lidgett Park Road, Roundhay, LS8 1EE',
    lat: 53.8381,
    lng: -1.5142,
    phone: '07700 900101',
    access_notes: null,
    balance_pence: 0,
    unpaid_charges: [],
    balance_entry_ids: [],
    updated_at: null,
    ...fields,
  };
}

export function buildJob(fields: Partial<Job> = {}): Job {
  return {
    id: generateId(),
    org_id: ORG_ID,
    assignee_id: WORKER_ID,
    customer_id: 'customer-1',
    date: getToday(),
    window_start: null,
    window_end: null,
    description: 'Annual boiler service.',
    status: 'accepted',
    decline_reason: null,
    notes: null,
    completed_at: null,
    updated_at: null,
    ...fields,
  };
}

export function buildPhoto(fields: Partial<Photo> = {}): Photo {
  return {
    id: generateId(),
    job_id: 'job-1',
    storage_key: 'samples/boiler.jpg',
    width: 1600,
    height: 1600,
    taken_at: Date.now(),
    taken_by: null,
    uploaded: true,
    label: null,
    updated_at: null,
    ...fields,
  };
}

export function buildRound(fields: Partial<Round> = {}): Round {
  return {
    id: generateId(),
    org_id: ORG_ID,
    owner_id: WORKER_ID,
    name: 'Roundhay',
    updated_at: null,
    ...fields,
  };
}

export function buildVisit(fields: Partial<Visit> = {}): Visit {
  return {
    id: generateId(),
    org_id: ORG_ID,
    owner_id: WORKER_ID,
    round_id: 'round-1',
    customer_id: 'customer-1',
    date: getToday(),
    seq: 1,
    price_pence: 2000,
    original_price_pence: null,
    status: 'scheduled',
    skip_reason: null,
    moved_to: null,
    moved_to_id: null,
    moved_from_id: null,
    original_visit_id: null,
    done_at: null,
    updated_at: null,
    ...fields,
  };
}

export function buildPayment(fields: Partial<Payment> = {}): Payment {
  return {
    id: generateId(),
    org_id: ORG_ID,
    customer_id: 'customer-1',
    visit_id: null,
    amount_pence: 2000,
    method: 'cash',
    provider_ref: null,
    taken_at: Date.now(),
    taken_by: WORKER_ID,
    updated_at: null,
    ...fields,
  };
}

export function buildMessage(fields: Partial<Message> = {}): Message {
  return {
    id: generateId(),
    org_id: ORG_ID,
    owner_id: WORKER_ID,
    customer_id: 'customer-1',
    body: 'Thanks, gate will be open.',
    received_at: Date.now(),
    read: false,
    updated_at: null,
    ...fields,
  };
}
