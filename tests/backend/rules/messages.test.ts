import { Timestamp } from 'firebase/firestore';
import { buildUpdate, isAllowed, OWNED, seedDocuments } from '../support/rulesEnvironment';

const MESSAGE_PATH = 'messages/message-1';

test.each([
  ['marking it unread', { read: false }],
  ['a read flag that is not a boolean', { read: 'true' }],
  ['changing its body', { read: true, body: 'Cancel my clean' }],
  ['changing its time', { read: true, received_at: Timestamp.fromMillis(0) }],
])('a message is protected from %s', async (_description, fields) => {
  await seedDocuments({ [MESSAGE_PATH]: { ...OWNED, body: 'Thanks', read: true } });

  expect(await isAllowed(buildUpdate(MESSAGE_PATH, fields))).toBe(false);
});
