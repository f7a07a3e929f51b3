import { screen } from '@testing-library/react-native';
import { buildCustomer, buildJob, buildMessage, buildProfile } from '../../../dev/data/builders';
import { MemoryPushGateway } from '../../../dev/fakes/MemoryPushGateway';
import { pressButton, renderApp, runAndSettle } from '../../../tests/support/renderApp';

const job = buildJob({ status: 'offered', description: 'No hot water' });
const message = buildMessage({ body: 'Gate is open' });
const JOB_PUSH = { title: 'New job', target: { type: 'job', id: job.id } };
const MESSAGE_PUSH = { title: 'New reply', target: { type: 'message', id: message.id } };

async function receivePush(role, pushMessage) {
  const pushGateway = new MemoryPushGateway();
  const phone = await renderApp({
    scenario: {
      profile: buildProfile({ role }),
      customers: [buildCustomer({ id: 'customer-1' })],
      jobs: [job],
      messages: [message],
    },
    tab: 'Settings',
    overrideServices: () => ({ pushGateway }),
  });
  await runAndSettle(() => pushGateway.emitMessage(pushMessage));
  return phone;
}

test('a job toast opens Job detail', async () => {
  await receivePush('dispatched', JOB_PUSH);

  await pressButton(/New job · Joan Hartley/);

  expect(screen.getByRole('button', { name: /^Accept/ })).toBeVisible();
});

test('a message toast opens the message', async () => {
  await receivePush('round', MESSAGE_PUSH);

  await pressButton(/New reply · Joan Hartley/);

  expect(screen.getByRole('button', { name: 'Text back' })).toBeVisible();
});

test('signing out hides the toast', async () => {
  const phone = await receivePush('round', MESSAGE_PUSH);

  await runAndSettle(() => phone.sessionManager.signOut());

  expect(screen.queryByText('Gate is open')).toBeNull();
});
