import { selectFailedCount } from '../../store/syncSelectors';
import { advanceClock, startRoundPhone } from './fixtures';
import version1Values from './storageVersion1.json';

// storageVersion1.json is what a version 1 phone holds. It must open in every later release, so
// a new format adds a fixture and a migration, and never edits this one.
async function openStoredValues(values) {
  const phone = await startRoundPhone({ network: 'neverConnected' });
  await phone.close();
  phone.storage.values.clear();
  Object.entries(values).forEach(([key, value]) =>
    phone.storage.values.set(key, JSON.stringify(value)),
  );
  await phone.restartApp();
  return phone;
}

test('reads every kind of outbox item of version 1', async () => {
  const phone = await openStoredValues(version1Values);

  expect(phone.getState().outbox.map(item => item.kind)).toEqual([
    'completeVisit',
    'recordPayment',
    'skipVisit',
    'moveVisit',
    'markMessageRead',
    'declineJob',
    'acceptJob',
    'startJob',
    'completeJob',
    'uploadPhoto',
  ]);
});

test('reads every kind of local record of version 1', async () => {
  const { records } = (await openStoredValues(version1Values)).getState();

  expect(records.jobDrafts.get('job-3')).toMatchObject({
    notes: 'Valve is weeping',
    photos: [{ id: 'photo-2', label: 'before' }],
  });
  expect(records.visitDrafts.get('visit-3')).toMatchObject({ price_pence: 800 });
  expect(records.cardAttempts.get('payment-2')).toMatchObject({ amount_pence: 1500 });
  expect(records.runPositions.get('2027-01-12')).toMatchObject({ visit_id: 'visit-3' });
});

test('reads the cache of version 1', async () => {
  const phone = await openStoredValues(version1Values);

  expect(phone.getState().documents.customers.get('customer-1').name).toBe('Joan Hartley');
});

test('keeps and reports an outbox action of an unknown version', async () => {
  const key = 'accounts/worker-1/outbox/unknown';

  const phone = await openStoredValues({ ...version1Values, [key]: { version: 99, data: [] } });
  await advanceClock(5000);

  expect([selectFailedCount(phone.getState()), phone.storage.values.has(key)]).toEqual([1, true]);
});
