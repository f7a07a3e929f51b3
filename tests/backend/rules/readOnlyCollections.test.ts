import {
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

const IN_ORG = { org_id: 'org-1' };

describe.each([
  ['customers', IN_ORG, ['owner', 'colleague'], { balance_pence: 0 }],
  ['payments', IN_ORG, ['owner', 'colleague'], { amount_pence: 1 }],
  ['rounds', OWNED, ['owner'], { name: 'Roundhay' }],
  ['unknown_collection', OWNED, [], { plan: 'paid' }],
])('%s', (collection, ownership, readers, fields) => {
  const path = `${collection}/existing`;

  beforeEach(() => seedDocuments({ [path]: ownership }));

  describeAccess('get', readers, buildGet(path));
  describeAccess('list', readers, buildList(collection, ownership));
  describeAccess('create', [], buildSet(`${collection}/new`, { ...ownership, ...fields }));
  describeAccess('update', [], buildUpdate(path, fields));
  describeAccess('delete', [], buildDelete(path));

  test('denies a list without filters', async () => {
    expect(await isAllowed(buildList(collection))).toBe(false);
  });

  test('denies a get after the owner moves to another organisation', async () => {
    await seedDocuments({ 'profiles/owner': { role: 'round', org_id: 'org-2' } });

    expect(await isAllowed(buildGet(path))).toBe(false);
  });
});

describe('a dispatched worker', () => {
  beforeEach(() =>
    seedDocuments({
      'profiles/owner': { role: 'dispatched', org_id: 'org-1' },
      'customers/existing': IN_ORG,
      'payments/existing': IN_ORG,
    }),
  );

  test('can get a customer', async () => {
    expect(await isAllowed(buildGet('customers/existing'))).toBe(true);
  });

  test('cannot get a payment', async () => {
    expect(await isAllowed(buildGet('payments/existing'))).toBe(false);
  });

  test('cannot list payments', async () => {
    expect(await isAllowed(buildList('payments', IN_ORG))).toBe(false);
  });
});
