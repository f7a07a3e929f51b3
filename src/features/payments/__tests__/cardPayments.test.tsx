import { fireEvent, screen } from '@testing-library/react-native';
import { stallRequest } from '../../../../dev/harness/serviceOverrides';
import {
  enterText,
  pressButton,
  pressControl,
  restartApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { getServerPayments, setServerBalance, visit } from './fixtures';
import { renderSheet } from './sheetSupport';

async function startCharge(options) {
  const phone = await renderSheet(options);
  await pressControl('radio', 'Card');
  await pressButton('Charge £38 to card');
  return phone;
}

test('disables Card offline and says why', async () => {
  await renderSheet({ network: 'offline' });

  expect(screen.getByRole('radio', { name: 'Card' })).toBeDisabled();
  expect(screen.getByText('Card needs signal; record cash or transfer.')).toBeOnTheScreen();
});

test('disables the charge when the connection drops after Card is selected', async () => {
  const phone = await renderSheet();
  await pressControl('radio', 'Card');

  await runAndSettle(() => phone.setOnline(false));

  expect(screen.getByRole('button', { name: 'Charge £38 to card' })).toBeDisabled();
});

test('does not mention Card in a build without a gateway', async () => {
  await renderSheet({ network: 'offline', overrideServices: () => ({ paymentGateway: null }) });

  expect(screen.queryByText(/Card/)).toBeNull();
});

test('charges once for a double tap', async () => {
  const charge = jest.fn(stallRequest);
  await renderSheet({ overrideServices: () => ({ paymentGateway: { charge } }) });
  await pressControl('radio', 'Card');

  fireEvent.press(screen.getByRole('button', { name: 'Charge £38 to card' }));
  await pressButton('Charge £38 to card');

  expect(charge).toHaveBeenCalledTimes(1);
});

test('does not charge when the sheet is closed while the amount is being checked', async () => {
  const phone = await renderSheet();
  await pressControl('radio', 'Card');

  fireEvent.press(screen.getByRole('button', { name: 'Charge £38 to card' }));
  await pressButton('Close');

  expect(phone.paymentGateway.store.getState().pendingCharge).toBeNull();
});

test('shows no attempt notice while the charge is in progress', async () => {
  await startCharge();

  expect(screen.queryByText(/£38 card payment/, { includeHiddenElements: true })).toBeNull();
});

test('confirms an approved charge', async () => {
  const phone = await startCharge();

  await runAndSettle(() => phone.paymentGateway.approveCharge());

  expect(screen.getByText('£38 paid by card')).toBeOnTheScreen();
});

test('shows the gateway’s message while the isCardDeclined setting is on', async () => {
  const phone = await startCharge();
  phone.settings.setState({ isCardDeclined: true });

  await runAndSettle(() => phone.paymentGateway.approveCharge());

  expect(screen.getByRole('alert')).toHaveTextContent(/Card declined.*Not enough funds/);
});

test('accepts another card after a decline', async () => {
  const phone = await startCharge();
  await runAndSettle(() => phone.paymentGateway.declineCharge());

  await pressButton('Charge £38 to card');
  await runAndSettle(() => phone.paymentGateway.approveCharge());

  expect(getServerPayments(phone)).toHaveLength(1);
});

test('returns to the form without an error when the charge is cancelled', async () => {
  const phone = await startCharge();

  await runAndSettle(() => phone.paymentGateway.cancelCharge());

  expect(screen.getByRole('button', { name: 'Charge £38 to card' })).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

test('shows the reference when the balance drops during the charge', async () => {
  const phone = await startCharge();
  await runAndSettle(() => setServerBalance(phone, 0));

  await runAndSettle(() => phone.paymentGateway.approveCharge('CARD-1'));

  expect(screen.getByText('Reference CARD-1. See Settings for what to do.')).toBeOnTheScreen();
});

test('asks about a charge without an outcome before it takes another payment', async () => {
  const rejectCharge = () => Promise.reject(new Error('The connection was reset'));

  await startCharge({ overrideServices: () => ({ paymentGateway: { charge: rejectCharge } }) });

  expect(screen.getByText('Did the £38 card payment go through?')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Amount')).toBeNull();
});

describe('an approved charge that cannot be stored', () => {
  let phone;

  beforeEach(async () => {
    phone = await startCharge();
    phone.storage.isFull = true;
    await runAndSettle(() => phone.paymentGateway.approveCharge('CARD-1'));
  });

  test('shows its reference', () => {
    expect(screen.getByRole('alert')).toHaveTextContent(/£38 was charged, but not saved.*CARD-1/);
  });

  test('can be saved with its reference after the sheet is closed', async () => {
    await pressButton('Close');
    phone.storage.isFull = false;

    await pressButton(/Save the £38 card payment/);
    await pressButton('Save payment');

    expect(getServerPayments(phone)).toMatchObject([
      { amount_pence: 3800, provider_ref: 'CARD-1' },
    ]);
  });
});

describe('a charge interrupted by a restart', () => {
  let phone;

  beforeEach(async () => {
    phone = await startCharge();
    await restartApp(phone, { tab: 'Balances' });
    await pressButton(/Check the £38 card payment/);
  });

  test('is recorded with the reference that the worker types', async () => {
    await enterText('Card reference (optional)', ' CARD-9 ');
    await pressButton('Yes, record £38');

    expect(getServerPayments(phone)).toMatchObject([
      { amount_pence: 3800, method: 'card', provider_ref: 'CARD-9', visit_id: visit.id },
    ]);
  });

  test('rejects a reference above the length limit', async () => {
    await enterText('Card reference (optional)', 'x'.repeat(256));

    expect(screen.getByRole('alert')).toHaveTextContent('Use 255 characters at most.');
  });

  test('is discarded after a confirmation', async () => {
    await pressButton('No, it wasn’t charged');
    await pressButton('Discard');

    expect(phone.getState().records.cardAttempts.size).toBe(0);
    expect(getServerPayments(phone)).toEqual([]);
  });
});
