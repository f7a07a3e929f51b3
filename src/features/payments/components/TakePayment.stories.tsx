import {
  buildCardAttempt,
  buildCharge,
  buildChargedCustomer,
} from '../../../../dev/data/balanceBuilders';
import { buildProfile, buildVisit } from '../../../../dev/data/builders';
import {
  buildCompleteVisit,
  buildRecordPayment,
  buildSkipVisit,
} from '../../../../dev/data/mutationBuilders';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import { getAmountErrorMessage } from '../amountText';
import { getChargeErrorText } from '../chargeText';
import type { PaymentFormState } from '../hooks/usePaymentForm';
import CustomerSheet from './CustomerSheet';
import PaymentFormView from './PaymentFormView';
import ResolveChargeForm from './ResolveChargeForm';
import TakePaymentSheet from './TakePaymentSheet';

export default { title: 'Payments/Take payment' };

const customer = buildChargedCustomer([buildCharge(1800, 28)], {
  name: 'Margaret Ellis',
  address: '14 Old Park Road, Roundhay, LS8 1JT',
});
const visit = buildVisit({ customer_id: customer.id, price_pence: 2000 });
const attempt = buildCardAttempt(customer, { visit_id: visit.id, amount_pence: 3800 });
const sheetProps = { customerId: customer.id, onClose() {} };

const options: FakeAppOptions = {
  scenario: { profile: buildProfile(), customers: [customer], visits: [visit] },
  routes: [{ name: 'RunMode', params: { visitId: visit.id } }],
  overlay: <TakePaymentSheet {...sheetProps} visitId={visit.id} />,
};

/** The form in a state that takes typing or a charge to reach. */
function buildFormOptions(state: Partial<PaymentFormState>): FakeAppOptions {
  const form: PaymentFormState = {
    due: { visit, visitPence: 2000, otherPence: 1800, otherSince: null },
    duePence: 3800,
    isVisitIncluded: true,
    amountText: '38.00',
    amountPence: 3800,
    amountError: null,
    method: 'cash',
    chargeError: null,
    isSubmitting: false,
    changeAmount() {},
    toggleVisit() {},
    selectMethod() {},
    async submitForm() {},
    ...state,
  };
  return {
    ...options,
    overlay: (
      <CustomerSheet {...sheetProps} title="Take payment">
        <PaymentFormView form={form} />
      </CustomerSheet>
    ),
  };
}

export const ScheduledVisit = defineAppStory(options);

export const Offline = defineAppStory({ ...options, network: 'offline' });

export const WithoutGateway = defineAppStory({
  ...options,
  overrideServices: () => ({ paymentGateway: null }),
});

export const DoneVisit = defineAppStory({
  ...options,
  preparePhone: phone => phone.enqueueAction([buildCompleteVisit(visit)]),
});

export const SkippedVisit = defineAppStory({
  ...options,
  preparePhone: phone => phone.enqueueAction([buildSkipVisit(visit)]),
});

export const BalanceOnly = defineAppStory({
  ...options,
  routes: [{ name: 'PaymentHistory', params: { customerId: customer.id } }],
  overlay: <TakePaymentSheet {...sheetProps} visitId={null} />,
});

export const VisitOnly = defineAppStory({
  ...options,
  scenario: { ...options.scenario, customers: [{ ...customer, balance_pence: 0 }] },
});

export const AfterRejectedPayment = defineAppStory({
  ...options,
  preparePhone: phone =>
    phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 3000 })], { isForced: true }),
});

export const ZeroBalance = defineAppStory({
  ...options,
  preparePhone: phone =>
    phone.enqueueAction([
      buildCompleteVisit(visit),
      buildRecordPayment(customer, { amount_pence: 3800 }),
    ]),
});

export const LongValuesInEuros = defineAppStory({
  ...options,
  scenario: {
    profile: buildProfile({ currency: 'EUR' }),
    customers: [
      {
        ...customer,
        name: 'The Rathmines and Ranelagh Residents’ Management Company',
        balance_pence: 1_234_550,
      },
    ],
    visits: [visit],
  },
});

export const MoreThanOwed = defineAppStory(
  buildFormOptions({ amountText: '40', amountPence: 4000, amountError: 'More than owed' }),
);

export const InvalidAmount = defineAppStory(
  buildFormOptions({
    amountText: '12.505',
    amountPence: null,
    amountError: getAmountErrorMessage('too_many_decimals', 'GBP'),
  }),
);

export const CardSubmitting = defineAppStory(
  buildFormOptions({ method: 'card', isSubmitting: true }),
);

export const CardReader = defineAppStory({
  ...buildFormOptions({ method: 'card', isSubmitting: true }),
  preparePhone(phone) {
    phone.paymentGateway.charge(3800);
  },
});

export const CardDeclined = defineAppStory(
  buildFormOptions({
    method: 'card',
    chargeError: getChargeErrorText({ outcome: 'declined', message: 'The card has expired.' }),
  }),
);

export const CardOutcomeUnknown = defineAppStory({
  ...options,
  preparePhone: phone =>
    phone.getEngine().records.updateRecord('cardAttempts', 'payment-1', () => attempt),
});

export const CardChargedButNotStored = defineAppStory({
  ...options,
  overlay: (
    <CustomerSheet {...sheetProps} title="Take payment">
      <ResolveChargeForm
        charge={{ paymentId: 'payment-1', attempt, providerRef: 'CARD-7F3A91C2' }}
        onRecorded={() => {}}
        onDiscarded={() => {}}
      />
    </CustomerSheet>
  ),
});
