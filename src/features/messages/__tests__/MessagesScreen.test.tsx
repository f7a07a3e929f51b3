import { fireEvent, screen } from '@testing-library/react-native';
import {
  buildCustomer,
  buildMessage,
  buildProfile,
  buildVisit,
} from '../../../../dev/data/builders';
import { overrideApi } from '../../../../dev/harness/serviceOverrides';
import {
  advanceTime,
  pressButton,
  renderApp,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { planRejection } from '../../../domain/mutations/plan';
import * as messageText from '../messageText';

const customer = buildCustomer({ id: 'customer-1', balance_pence: 1800 });
const message = buildMessage({ body: 'Gate is open' });

function renderMessages({ documents = {}, ...options } = {}) {
  const scenario = {
    profile: buildProfile(),
    customers: [customer],
    visits: [buildVisit({ customer_id: 'customer-2' }), buildVisit({ seq: 2 })],
    messages: [message],
    ...documents,
  };
  return renderApp({ scenario, tab: 'Messages', ...options });
}

async function openMessage(options = {}) {
  const phone = await renderMessages(options);
  await pressButton(/Gate is open/);
  return phone;
}

function buildMessages(count) {
  return Array.from({ length: count }, (_, index) =>
    buildMessage({ body: `Message ${index}`, received_at: Date.now() - index }),
  );
}

function scrollToEnd() {
  return runAndSettle(() => fireEvent(screen.getByText('Message 0'), 'endReached'));
}

describe('the list', () => {
  test('shows the unread state, customer, time, text, visit and balance', async () => {
    await renderMessages();

    const name = 'Unread, Joan Hartley, 09:41, Gate is open, Stop 2 today, Owes £18';
    expect(screen.getByRole('button', { name })).toBeVisible();
  });

  test('counts a new message on the tab', async () => {
    const phone = await renderMessages();

    await runAndSettle(() => phone.server.putDocument('messages', buildMessage()));

    expect(screen.getByRole('tab', { name: 'Replies, 2 unread' })).toBeVisible();
  });

  test('says when there are no messages', async () => {
    await renderMessages({ documents: { messages: [] } });

    expect(screen.getByText('No replies yet')).toBeVisible();
  });

  test('says when the messages are not downloaded', async () => {
    await renderMessages({ network: 'neverConnected' });

    expect(screen.getByText('Not on this phone yet')).toBeVisible();
  });

  test('shows the stored copy after an offline restart', async () => {
    const phone = await renderMessages({ network: 'offline' });

    await restartApp(phone, { tab: 'Messages' });

    expect(screen.getByText('Gate is open')).toBeVisible();
  });

  test('keeps its messages and subscribes again after the listener ends', async () => {
    let messageObserver;
    const phone = await renderMessages({
      overrideServices: overrideApi(api => ({
        subscribeToQuery(query, observer) {
          messageObserver = query.collection === 'messages' ? observer : messageObserver;
          return api.subscribeToQuery(query, observer);
        },
      })),
    });
    await runAndSettle(() => messageObserver.onError());

    phone.server.putDocument('messages', buildMessage({ body: 'Gate is shut' }));
    await advanceTime(1000);

    expect(screen.getAllByText(/^Gate is/)).toHaveLength(2);
  });

  test('loads 50 older messages at its end', async () => {
    await renderMessages({ documents: { messages: buildMessages(120) } });

    await scrollToEnd();

    expect(screen.getByText('100 unread')).toBeVisible();
  });

  test('says offline that older messages need a connection', async () => {
    await renderMessages({ documents: { messages: buildMessages(60) }, network: 'offline' });

    await scrollToEnd();

    expect(screen.getByText('Older replies will load when you have signal.')).toBeVisible();
  });

  test('mentions no older messages when the first page is not full', async () => {
    await renderMessages({ documents: { messages: buildMessages(49) }, network: 'offline' });

    await scrollToEnd();

    expect(screen.queryByText(/^Older replies/)).toBeNull();
  });

  test('renders only the row of a changed message', async () => {
    const messages = buildMessages(3);
    const phone = await renderMessages({ documents: { messages } });
    const getMessageText = jest.spyOn(messageText, 'getMessageText');

    await runAndSettle(() =>
      phone.server.updateDocument('messages', messages[1].id, { read: true }),
    );

    expect(getMessageText).toHaveBeenCalledTimes(1);
  });
});

describe('an opened message', () => {
  test('shows the whole of a long body', async () => {
    const body = `Gate is open. ${'Mind the roses. '.repeat(40)}Thanks`;

    await openMessage({ documents: { messages: [{ ...message, body }] } });

    expect(screen.getByText(body)).toBeVisible();
  });

  test('is marked read on the server', async () => {
    const phone = await openMessage();

    expect(phone.server.documents.messages.get(message.id).read).toBe(true);
  });

  test('shows as read at once while offline', async () => {
    await openMessage({ network: 'offline' });

    await pressButton('Back');

    expect(screen.getByText('All read')).toBeVisible();
  });

  test('is not enqueued again after the server rejects the write', async () => {
    const phone = await openMessage({
      overrideServices: overrideApi(() => ({
        commitPlan: async () => planRejection('permission_denied'),
      })),
    });

    expect(phone.getState().outbox).toMatchObject([{ status: 'failed' }]);
  });

  test.each([
    ['Text back', 'sms:07700900101'],
    ['Call', 'tel:07700900101'],
  ])('offers %s, which opens %s', async (buttonName, expectedUrl) => {
    const phone = await openMessage();

    await pressButton(buttonName);

    expect(phone.openedUrls).toEqual([expectedUrl]);
  });

  test('says when the customer has no phone number', async () => {
    await openMessage({ documents: { customers: [{ ...customer, phone: null }] } });

    expect(screen.getByText(/^No phone number/)).toBeVisible();
  });

  test('opens the customer’s visit in Run mode', async () => {
    await openMessage();

    await pressButton(/Go to their stop/);

    expect(screen.getByText('Stop 2 of 2')).toBeOnTheScreen();
  });

  test('opens the customer’s visit when Run mode is already open at another', async () => {
    await renderMessages({
      routes: [{ name: 'RunMode' }, { name: 'MessageDetail', params: { messageId: message.id } }],
    });

    await pressButton(/Go to their stop/);

    expect(screen.getByText('Stop 2 of 2')).toBeOnTheScreen();
  });

  test('says when the office deletes it', async () => {
    const phone = await openMessage();

    await runAndSettle(() => phone.server.deleteDocument('messages', message.id));

    expect(screen.getByText('This reply has gone')).toBeVisible();
  });
});
