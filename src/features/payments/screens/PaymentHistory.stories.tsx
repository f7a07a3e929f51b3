import { subDays } from 'date-fns/subDays';
import { buildCharge, buildChargedCustomer } from '../../../../dev/data/balanceBuilders';
import { buildPayment, buildProfile } from '../../../../dev/data/builders';
import { buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import { overrideApi } from '../../../../dev/harness/serviceOverrides';
import type { Customer, Payment } from '../../../domain/documents';

export default { title: 'Payments/Payment history' };

const customer = buildChargedCustomer([buildCharge(2200, 56), buildCharge(2200, 35)], {
  name: 'Sofia Rossi',
  address: '7 Park View Crescent, Roundhay, LS8 2ES',
});

function buildPastPayment(ageDays: number, fields: Partial<Payment> = {}): Payment {
  const takenAt = subDays(Date.now(), ageDays).getTime();
  return buildPayment({
    customer_id: customer.id,
    amount_pence: 2200,
    taken_at: takenAt,
    ...fields,
  });
}

const PAYMENTS = [
  buildPastPayment(81, { method: 'transfer' }),
  buildPastPayment(112, { amount_pence: 4400 }),
  buildPastPayment(168, { method: 'card', provider_ref: 'CARD-7F3A91C2' }),
];

function buildOptions(fields: Partial<Customer> = {}, payments = PAYMENTS): FakeAppOptions {
  return {
    scenario: { profile: buildProfile(), customers: [{ ...customer, ...fields }], payments },
    tab: 'Balances',
    routes: [{ name: 'PaymentHistory', params: { customerId: customer.id } }],
  };
}

export const Default = defineAppStory(buildOptions());

export const ZeroBalance = defineAppStory(buildOptions({ balance_pence: 0 }));

export const NoPayments = defineAppStory(buildOptions({}, []));

export const Loading = defineAppStory({
  ...buildOptions(),
  overrideServices: overrideApi(api => ({
    subscribeToQuery: (query, observer) =>
      query.collection === 'payments' ? () => {} : api.subscribeToQuery(query, observer),
  })),
});

export const LoadFailed = defineAppStory({
  ...buildOptions(),
  overrideServices: overrideApi(api => ({
    subscribeToQuery: (query, observer) =>
      api.subscribeToQuery(
        query,
        query.collection === 'payments' ? { ...observer, onSnapshot: observer.onError } : observer,
      ),
  })),
});

export const NotDownloaded = defineAppStory({ ...buildOptions({}, []), network: 'offline' });

export const OfflineWithUndo = defineAppStory({
  ...buildOptions(),
  network: 'offline',
  preparePhone: phone =>
    phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 2200 })], {
      isUndoable: true,
    }),
});

export const RejectedCardPayment = defineAppStory({
  ...buildOptions(),
  preparePhone: phone =>
    phone.enqueueAction(
      [
        buildRecordPayment(customer, {
          amount_pence: 6600,
          method: 'card',
          provider_ref: 'CARD-0B52D7E4',
        }),
      ],
      { isForced: true },
    ),
});

export const LongAndMissingValues = defineAppStory(
  buildOptions({
    name: 'The Roundhay and Oakwood Residents’ Management Company',
    address: 'The Old Coach House at 1142 Wetherby Road, Roundhay',
    phone: null,
    balance_pence: 1_234_550,
  }),
);

export const SixtyRows = defineAppStory(
  buildOptions(
    {},
    Array.from({ length: 60 }, (_, index) => buildPastPayment(84 + index * 28)),
  ),
);

export const CustomerDeleted = defineAppStory({
  ...buildOptions(),
  scenario: { profile: buildProfile() },
});
