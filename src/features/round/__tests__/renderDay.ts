import { screen } from '@testing-library/react-native';
import { buildDayScenario } from '../../../../dev/data/dayScenario';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import {
  advanceTime,
  pressButton,
  renderApp,
  runAndSettle,
} from '../../../../tests/support/renderApp';
import { UNDO_WINDOW_MS } from '../../../sync/timing';
import { GUARD_DURATION_MS } from '../../../components/ui';

type Samples = Parameters<typeof buildDayScenario>[0];

/** Renders the app on buildDayScenario(samples), ready for a tap. */
export async function renderDay(samples: Samples, options: Partial<FakeAppOptions> = {}) {
  const scenario = buildDayScenario(samples);
  const phone = await renderApp({ scenario, ...options });
  await advanceTime(GUARD_DURATION_MS);
  return { ...scenario, phone };
}

export function renderRunMode(samples: Samples, options: Partial<FakeAppOptions> = {}) {
  return renderDay(samples, { routes: [{ name: 'RunMode' }], ...options });
}

/** Presses each button in turn, far enough apart that no press counts as a double tap. */
export async function pressButtons(...names: (string | RegExp)[]) {
  for (const name of names) {
    await pressButton(name);
    await advanceTime(GUARD_DURATION_MS);
  }
}

export function waitForUndoWindow() {
  return runAndSettle(() => jest.advanceTimersByTimeAsync(UNDO_WINDOW_MS));
}

export function getHeading(name: string) {
  return screen.getByRole('heading', { name });
}

export function queryButton(name: string | RegExp) {
  return screen.queryByRole('button', { name });
}
