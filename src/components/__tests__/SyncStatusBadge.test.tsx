import { screen } from '@testing-library/react-native';
import { buildProfile, buildVisit } from '../../../dev/data/builders';
import { buildSkipVisit } from '../../../dev/data/mutationBuilders';
import {
  overrideApi,
  STALLED_LISTENERS,
  stallRequest,
} from '../../../dev/harness/serviceOverrides';
import { pressButton, renderApp } from '../../../tests/support/renderApp';

const visit = buildVisit();
const scenario = { profile: buildProfile(), visits: [visit] };

function skipVisit(phone) {
  return phone.enqueueAction([buildSkipVisit(visit)]);
}

test.each([
  ['Up to date', {}],
  ['Updating', { overrideServices: STALLED_LISTENERS }],
  ['Offline', { network: 'offline' }],
  ['Offline · 1 to send', { network: 'offline', preparePhone: skipVisit }],
  [
    'Sending 1',
    {
      preparePhone: skipVisit,
      overrideServices: overrideApi(() => ({ commitPlan: stallRequest })),
    },
  ],
  [
    '1 not sent',
    {
      preparePhone: skipVisit,
      overrideServices: overrideApi(() => ({
        commitPlan: async () => ({ outcome: 'rejected', code: 'permission_denied' }),
      })),
    },
  ],
])('reads %p', async (expectedLabel, options) => {
  await renderApp({ scenario, ...options });

  expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
});

test('opens Settings', async () => {
  await renderApp({ scenario });

  await pressButton('Up to date');

  expect(screen.getByRole('tab', { name: 'Settings' })).toBeSelected();
});
