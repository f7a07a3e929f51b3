import { Timestamp } from 'firebase/firestore';
import {
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeAccess,
  isAllowed,
  seedDocuments,
} from '../support/rulesEnvironment';

describe('profiles', () => {
  describeAccess('get', ['owner'], buildGet('profiles/owner'));
  describeAccess('list', [], buildList('profiles', { org_id: 'org-1' }));
  describeAccess(
    'create',
    [],
    buildSet('profiles/unregistered', { role: 'round', org_id: 'org-1' }),
  );
  describeAccess('update', [], buildUpdate('profiles/owner', { name: 'Sam' }));
  describeAccess('delete', [], buildDelete('profiles/owner'));

  test.each([{ role: 'dispatched' }, { org_id: 'org-2' }, { currency: 'EUR' }, { plan: 'paid' }])(
    'the owner cannot set %j',
    async fields => {
      expect(await isAllowed(buildUpdate('profiles/owner', fields))).toBe(false);
    },
  );
});

describe('push tokens', () => {
  const TOKENS_PATH = 'profiles/owner/push_tokens';
  const TOKEN = { token: 'device-token', org_id: 'org-1' };

  beforeEach(() => seedDocuments({ [`${TOKENS_PATH}/existing`]: TOKEN }));

  describeAccess('get', ['owner'], buildGet(`${TOKENS_PATH}/existing`));
  describeAccess('list', ['owner'], buildList(TOKENS_PATH));
  describeAccess('create', ['owner'], buildSet(`${TOKENS_PATH}/new`, TOKEN));
  describeAccess('update', ['owner'], buildUpdate(`${TOKENS_PATH}/existing`, { token: 'next' }));
  describeAccess('delete', ['owner'], buildDelete(`${TOKENS_PATH}/existing`));

  test.each([
    ['another organisation', { org_id: 'org-2' }],
    ['an unknown field', { role: 'round' }],
    ['an empty token', { token: '' }],
    ['a token that is not text', { token: 7 }],
    ['a token of 4,097 characters', { token: 'a'.repeat(4097) }],
    ['the phone’s time in updated_at', { updated_at: Timestamp.fromMillis(0) }],
  ])('denies a token document with %s', async (_description, fields) => {
    expect(await isAllowed(buildSet(`${TOKENS_PATH}/new`, { ...TOKEN, ...fields }))).toBe(false);
  });
});
