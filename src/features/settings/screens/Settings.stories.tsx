import type { ReactElement } from 'react';
import { buildCustomer, buildJob, buildProfile, buildVisit } from '../../../../dev/data/builders';
import {
  buildCompleteJob,
  buildCompleteVisit,
  buildMoveVisit,
  buildRecordPayment,
  buildSkipVisit,
  buildUploadPhoto,
} from '../../../../dev/data/mutationBuilders';
import { buildSampleCustomer, DISTRICTS, pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import type { FakePhone } from '../../../../dev/harness/FakePhone';
import { STALLED_LISTENERS } from '../../../../dev/harness/serviceOverrides';
import type { PayloadOf } from '../../../domain/mutations/mutation';
import { useAccountState } from '../../../store/accountStore';
import DiscardDialog from '../components/DiscardDialog';
import SignOutDialog from '../components/SignOutDialog';
import { selectDiscardEffects } from '../selectors';

export default { title: 'Settings/Settings' };

const firstCustomer = buildCustomer({ balance_pence: 2000 });
const secondCustomer = buildCustomer({ name: 'Claire Dunn', address: '22 The Avenue, Roundhay' });
const firstVisit = buildVisit({ customer_id: firstCustomer.id });
const secondVisit = buildVisit({ customer_id: secondCustomer.id, seq: 2 });
const job = buildJob({ customer_id: secondCustomer.id, status: 'in_progress' });

const roundOptions: FakeAppOptions = {
  tab: 'Settings',
  scenario: {
    profile: buildProfile(),
    customers: [firstCustomer, secondCustomer],
    visits: [firstVisit, secondVisit],
  },
};

const dispatchedOptions: FakeAppOptions = {
  tab: 'Settings',
  scenario: {
    profile: buildProfile({ name: 'Alex Morgan', role: 'dispatched' }),
    customers: [secondCustomer],
    jobs: [job],
  },
};

async function rejectPayment(
  phone: FakePhone,
  serverBalancePence: number,
  fields?: Partial<PayloadOf<'recordPayment'>>,
): Promise<void> {
  await phone.setOnline(false);
  await phone.enqueueAction([buildRecordPayment(firstCustomer, fields)]);
  phone.server.updateDocument('customers', firstCustomer.id, { balance_pence: serverBalancePence });
  await phone.setOnline(true);
}

async function rejectPaymentThenSkipOffline(phone: FakePhone): Promise<void> {
  await rejectPayment(phone, 1800);
  await phone.setOnline(false);
  await phone.enqueueAction([buildSkipVisit(secondVisit)]);
}

async function rejectPaymentThenCompleteVisit(phone: FakePhone): Promise<void> {
  await rejectPayment(phone, 0);
  await phone.enqueueAction([buildCompleteVisit(firstVisit), buildRecordPayment(firstCustomer)]);
}

function completeJob(phone: FakePhone): Promise<string> {
  return phone.enqueueAction([buildCompleteJob(job), buildUploadPhoto(job), buildUploadPhoto(job)]);
}

function FirstItemDiscardDialog(): ReactElement | null {
  const effects = useAccountState(state =>
    selectDiscardEffects(state, state.outbox[0]?.id ?? null),
  );
  return effects && <DiscardDialog effects={effects} onClose={() => {}} />;
}

export const UpToDate = defineAppStory(roundOptions);

export const FirstLoad = defineAppStory({ ...roundOptions, overrideServices: STALLED_LISTENERS });

export const PendingOffline = defineAppStory({
  ...dispatchedOptions,
  network: 'offline',
  preparePhone: completeJob,
});

export const MoreThanOwed = defineAppStory({
  ...roundOptions,
  preparePhone: rejectPaymentThenSkipOffline,
});

export const BlockedItems = defineAppStory({
  ...roundOptions,
  preparePhone: rejectPaymentThenCompleteVisit,
});

export const RejectedCardPayment = defineAppStory({
  ...roundOptions,
  preparePhone: phone => rejectPayment(phone, 1800, { method: 'card', provider_ref: 'CARD-4471' }),
});

export const RejectedMove = defineAppStory({
  ...roundOptions,
  network: 'offline',
  async preparePhone(phone) {
    await phone.enqueueAction([buildMoveVisit(firstVisit), buildMoveVisit(secondVisit)]);
    phone.server.updateDocument('visits', secondVisit.id, { status: 'done' });
    await phone.setOnline(true);
  },
});

export const RejectedJobCompletion = defineAppStory({
  ...dispatchedOptions,
  network: 'offline',
  async preparePhone(phone) {
    await completeJob(phone);
    phone.server.deleteDocument('jobs', job.id);
    await phone.setOnline(true);
  },
});

export const Discard = defineAppStory({
  ...roundOptions,
  preparePhone: rejectPaymentThenCompleteVisit,
  overlay: <FirstItemDiscardDialog />,
});

export const UnreadableRecord = defineAppStory({
  ...roundOptions,
  async preparePhone(phone) {
    phone.storage.values.set(`accounts/${phone.getState().profile.id}/outbox/damaged`, '{');
    await phone.restartApp();
  },
});

export const NoMediaStore = defineAppStory({
  ...dispatchedOptions,
  overrideServices: () => ({ mediaStore: null }),
  preparePhone: completeJob,
});

const manyCustomers = [
  buildCustomer({
    name: 'Dr Wilhelmina Featherstonehaugh-Cholmondeley',
    address: 'The Old Coach House at Upper Gledhow Valley Farm, Roundhay',
  }),
  ...Array.from({ length: 99 }, (_, index) =>
    buildSampleCustomer(pickCyclic(DISTRICTS, 0), index, index % 15),
  ),
];
const manyVisits = manyCustomers.map(({ id }, index) =>
  buildVisit({ customer_id: id, seq: index }),
);

export const LongNamesAnd200Items = defineAppStory({
  tab: 'Settings',
  network: 'offline',
  scenario: {
    profile: buildProfile({
      name: 'Maximilian Oluwaseun Featherstone-Wright',
      email: 'maximilian.featherstone-wright@airevalleywindows.example.com',
    }),
    customers: manyCustomers,
    visits: manyVisits,
  },
  preparePhone: phone =>
    phone.enqueueAction(
      manyVisits.flatMap(visit => [
        buildCompleteVisit(visit),
        buildRecordPayment({ id: visit.customer_id }),
      ]),
    ),
});

export const SignOut = defineAppStory({
  ...roundOptions,
  overlay: <SignOutDialog onClose={() => {}} />,
});

export const SignOutWithPendingItems = defineAppStory({
  ...roundOptions,
  preparePhone: rejectPaymentThenSkipOffline,
  overlay: <SignOutDialog onClose={() => {}} />,
});

export const SignOutWithUploads = defineAppStory({
  ...dispatchedOptions,
  network: 'offline',
  preparePhone: completeJob,
  overlay: <SignOutDialog onClose={() => {}} />,
});
