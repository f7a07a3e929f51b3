import { addCalendarDays, getToday, type CalendarDate } from '../../src/domain/dates';
import type {
  Customer,
  Message,
  Payment,
  PaymentMethod,
  Round,
  Visit,
} from '../../src/domain/documents';
import { buildMessage, buildPayment, buildProfile, buildRound, buildVisit } from './builders';
import {
  buildSampleCustomer,
  DISTRICTS,
  listOtherWeekdays,
  pickCyclic,
  toEpochMs,
} from './sampleValues';
import type { Scenario } from './scenario';

interface CustomerSample {
  name?: string;
  street?: string;
  pricePence?: number;
  accessNotes?: string;
  /** The age in days of each unpaid visit. */
  unpaidAges?: number[];
  message?: { body: string; ageMinutes: number; read: boolean };
}

const TODAY_SAMPLES: CustomerSample[] = [
  { name: 'Joan Hartley', street: '3 Lidgett Park Road', pricePence: 1800 },
  {
    name: 'Imran Shah',
    street: '9 Lidgett Park Road',
    pricePence: 1400,
    accessNotes: 'Fronts only.',
  },
  {
    name: 'Claire Dunn',
    street: '22 The Avenue',
    pricePence: 2200,
    accessNotes: 'Back gate is often locked.',
  },
  {
    name: 'Margaret Ellis',
    street: '14 Old Park Road',
    pricePence: 2000,
    accessNotes: 'Side gate code 4471. Front, back and conservatory. Friendly dog.',
    unpaidAges: [28],
    message: { body: 'Out till 2, cash is under the blue pot.', ageMinutes: 109, read: true },
  },
  {
    name: 'David Chen',
    street: '16 Old Park Road',
    pricePence: 1600,
    message: { body: 'Thanks, gate will be open.', ageMinutes: 1450, read: true },
  },
  {
    name: 'Ruth Adeyemi',
    street: '5 West Avenue',
    pricePence: 2500,
    message: {
      body: 'Could you leave the back this time? Decorators are in until Friday.',
      ageMinutes: 23,
      read: false,
    },
  },
  { name: 'Paul Brennan', street: '11 West Avenue', pricePence: 1500 },
  {
    name: 'Nina Kowalski',
    street: '30 North Park Avenue',
    pricePence: 3000,
    accessNotes: 'Three storeys. Bring the long pole.',
  },
  { name: 'Harpreet Gill', street: '34 North Park Avenue', pricePence: 1800 },
  { name: 'Zoë Lambert', street: '2 Park Crescent', pricePence: 1250 },
  {
    name: 'Arthur Bycroft',
    street: '8 Park Crescent',
    pricePence: 2150,
    accessNotes: 'Knock loudly before you start.',
  },
  { name: 'Siobhán O’Neill', street: '19 Shaftesbury Avenue', pricePence: 2400 },
];

/** Each is the first visit of one of the coming days. */
const UNPAID_SAMPLES: CustomerSample[] = [
  { name: 'Lee Barnes', street: '2 Davies Avenue', pricePence: 3000, unpaidAges: [27] },
  {
    name: 'Graham Pike',
    street: '48 Street Lane',
    pricePence: 1800,
    unpaidAges: [112, 84, 56, 28],
    message: { body: 'Sorry, been away. Will transfer it tonight.', ageMinutes: 61, read: false },
  },
  { name: 'Sofia Rossi', street: '7 Park View Crescent', pricePence: 2200, unpaidAges: [56, 28] },
  {
    name: 'Oakwood Dental',
    street: '631 Roundhay Road',
    pricePence: 4000,
    unpaidAges: [35],
    message: {
      body: 'Can you quote for the gutters next time you’re here?',
      ageMinutes: 1720,
      read: true,
    },
  },
  { name: 'Anna Reid', street: '19 Talbot Road', pricePence: 2500, unpaidAges: [21] },
];

const PRICES_PENCE = [1600, 1800, 1400, 2000, 1800, 2500, 1500];
const METHODS: PaymentMethod[] = ['cash', 'transfer', 'cash', 'transfer', 'card'];
const VISIT_COUNTS = [13, 14, 6, 11, 12, 9];
const VISIT_INTERVAL_DAYS = 28;

export type RoundScenario = Scenario & {
  rounds: Round[];
  customers: Customer[];
  visits: Visit[];
  payments: Payment[];
  messages: Message[];
};

function buildVisitPayment(visit: Visit, date: CalendarDate, index: number): Payment {
  const method = pickCyclic(METHODS, index);
  return buildPayment({
    customer_id: visit.customer_id,
    visit_id: date === visit.date ? visit.id : null,
    amount_pence: visit.price_pence,
    method,
    provider_ref: method === 'card' ? `CARD-${1000 + index}` : null,
    taken_at: toEpochMs(date, '15:30'),
  });
}

function applySample(customer: Customer, sample: CustomerSample, today: CalendarDate): Customer {
  const charges = (sample.unpaidAges ?? []).map(age => ({
    visit_id: `${customer.id}-${age}`,
    date: addCalendarDays(today, -age),
    amount_pence: sample.pricePence ?? 0,
  }));
  return {
    ...customer,
    name: sample.name ?? customer.name,
    address: sample.street ? customer.address.replace(/^[^,]+/, sample.street) : customer.address,
    access_notes: sample.accessNotes ?? null,
    unpaid_charges: charges,
    balance_pence: charges.reduce((total, charge) => total + charge.amount_pence, 0),
  };
}

function addDay(
  scenario: RoundScenario,
  day: { date: CalendarDate; roundIndex: number; samples: CustomerSample[] },
  today: CalendarDate,
): void {
  const isPast = day.date < today;
  day.samples.forEach((sample, positionIndex) => {
    const customerIndex = scenario.customers.length;
    const district = pickCyclic(DISTRICTS, day.roundIndex);
    const customer = applySample(
      buildSampleCustomer(district, customerIndex, positionIndex),
      sample,
      today,
    );
    const visit = buildVisit({
      round_id: pickCyclic(scenario.rounds, day.roundIndex).id,
      customer_id: customer.id,
      date: day.date,
      seq: positionIndex + 1,
      price_pence: sample.pricePence ?? pickCyclic(PRICES_PENCE, customerIndex),
      status: isPast ? 'done' : 'scheduled',
      done_at: isPast ? toEpochMs(day.date, '11:00') : null,
    });
    const firstUnpaidDate = customer.unpaid_charges[0]?.date ?? day.date;
    const lastPaidDate = isPast ? day.date : addCalendarDays(firstUnpaidDate, -VISIT_INTERVAL_DAYS);

    scenario.customers.push(customer);
    scenario.visits.push(visit);
    scenario.payments.push(buildVisitPayment(visit, lastPaidDate, customerIndex));
    if (sample.message) {
      const { body, read, ageMinutes } = sample.message;
      const receivedAt = Date.now() - ageMinutes * 60_000;
      scenario.messages.push(
        buildMessage({ customer_id: customer.id, body, read, received_at: receivedAt }),
      );
    }
  });
}

/** A window cleaner in Leeds with four weeks of work. Today's 12 visits come first in each list. */
export function buildRoundScenario(today = getToday()): RoundScenario {
  const scenario: RoundScenario = {
    profile: buildProfile({ name: 'Sam Carter', role: 'round' }),
    rounds: DISTRICTS.map(({ name }) => buildRound({ name })),
    customers: [],
    visits: [],
    payments: [],
    messages: [],
  };
  const unusedUnpaidSamples = [...UNPAID_SAMPLES];

  addDay(scenario, { date: today, roundIndex: 0, samples: TODAY_SAMPLES }, today);
  listOtherWeekdays(today, -10, 17).forEach((date, dayIndex) => {
    const unpaidSample = date > today ? unusedUnpaidSamples.shift() : undefined;
    const samples = Array.from(
      { length: pickCyclic(VISIT_COUNTS, dayIndex) },
      (_, index) => (index === 0 && unpaidSample) || {},
    );
    addDay(scenario, { date, roundIndex: dayIndex + 1, samples }, today);
  });
  return scenario;
}
