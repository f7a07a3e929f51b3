import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import FakeApp, { startAppPhone, type FakeAppOptions } from '../../dev/harness/FakeApp';
import { flushMicrotasks, type FakePhone } from '../../dev/harness/FakePhone';

/** A few animation frames: enough for a sheet to mount and for a list to lay out. */
const SETTLE_DELAY_MS = 50;

let currentPhone: FakePhone | undefined;

afterEach(async () => {
  await act(async () => currentPhone?.close());
});

export async function advanceTime(durationMs: number) {
  await act(async () => {
    await jest.advanceTimersByTimeAsync(durationMs);
  });
}

/** Runs `action`, then lets storage, the server and React finish what it started. */
export async function runAndSettle(action: () => unknown) {
  await act(async () => {
    await action();
    await flushMicrotasks();
  });
  await advanceTime(SETTLE_DELAY_MS);
}

async function mountApp(phone: FakePhone, options: Partial<FakeAppOptions>) {
  render(<FakeApp phone={phone} options={options} />);
  await runAndSettle(() => {});
}

export async function renderApp(options: FakeAppOptions) {
  currentPhone = await startAppPhone(options);
  await mountApp(currentPhone, options);
  return currentPhone;
}

/** Opens the app again from the phone's storage. */
export async function restartApp(
  phone: FakePhone,
  options: Pick<FakeAppOptions, 'tab' | 'routes'> = {},
) {
  screen.unmount();
  await phone.restartApp();
  await mountApp(phone, options);
}

/** Calls the listeners that are still subscribed to the Jest preset's AppState mock. */
export function returnToForeground() {
  const { calls, results } = AppState.addEventListener.mock;
  return runAndSettle(() =>
    calls
      .filter(
        ([type], index) => type === 'change' && results[index].value.remove.mock.calls.length === 0,
      )
      .forEach(([, listener]) => listener('active')),
  );
}

export async function pressControl(role: string, name: string | RegExp) {
  fireEvent.press(screen.getByRole(role, { name }));
  await runAndSettle(() => {});
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function enterText(label: string, text: string) {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await runAndSettle(() => {});
}
