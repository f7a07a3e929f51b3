import { deleteField, Timestamp } from 'firebase/firestore';
import {
  ASSIGNED,
  buildDelete,
  buildGet,
  buildList,
  buildSet,
  buildUpdate,
  describeAccess,
  isAllowed,
  OWNED,
  seedDocuments,
} from '../support/rulesEnvironment';

describe.each([
  ['jobs', ASSIGNED, 'assignee_id', { status: 'offered' }, { status: 'accepted' }],
  ['visits', OWNED, 'owner_id', { status: 'scheduled' }, { status: 'skipped' }],
  ['messages', OWNED, 'owner_id', { read: false }, { read: true }],
])('%s', (collection, ownership, ownerField, initialFields, validChange) => {
  const path = `${collection}/existing`;
  const data = { ...ownership, ...initialFields, customer_id: 'customer-1', office_note: 'Keep' };

  beforeEach(() => seedDocuments({ [path]: data }));

  describeAccess('get', ['owner'], buildGet(path));
  describeAccess('list', ['owner'], buildList(collection, ownership));
  describeAccess('create', [], buildSet(`${collection}/new`, data));
  describeAccess('update', ['owner'], buildUpdate(path, validChange));
  describeAccess('delete', [], buildDelete(path));

  test.each([{}, { org_id: 'org-1' }, { [ownerField]: 'owner' }])(
    'denies a list filtered only by %j',
    async filters => {
      expect(await isAllowed(buildList(collection, filters))).toBe(false);
    },
  );

  test.each([
    ['changes the owner', { [ownerField]: 'colleague' }],
    ['changes the organisation', { org_id: 'org-2' }],
    ['changes the customer', { customer_id: 'customer-2' }],
    ['adds an unknown field', { plan: 'paid' }],
    ['deletes a field of the dashboard', { office_note: deleteField() }],
    ['has the phone’s time in updated_at', { updated_at: Timestamp.fromMillis(0) }],
    ['has no updated_at', { updated_at: deleteField() }],
  ])('denies an update that also %s', async (_description, fields) => {
    expect(await isAllowed(buildUpdate(path, { ...validChange, ...fields }))).toBe(false);
  });

  test.each([
    ['get', buildGet(path)],
    ['update', buildUpdate(path, validChange)],
  ])('denies %s after the owner moves to another organisation', async (_name, operation) => {
    await seedDocuments({ 'profiles/owner': { role: 'round', org_id: 'org-2' } });

    expect(await isAllowed(operation)).toBe(false);
  });
});

describe.each(['jobs', 'visits'])('a missing document of %s', collection => {
  const signedInCallers = ['owner', 'colleague', 'outsider', 'unregistered'];

  describeAccess('get', signedInCallers, buildGet(`${collection}/missing`));
});
