import { buildCustomer, buildMessage, buildVisit } from '../../../../dev/data/builders';
import { buildRoundScenario } from '../../../../dev/data/roundScenario';
import { pickCyclic } from '../../../../dev/data/sampleValues';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import { FAILING_LISTENERS, STALLED_LISTENERS } from '../../../../dev/harness/serviceOverrides';
import { Screen, Stack } from '../../../components/ui';
import { SPACING } from '../../../theme';
import OlderMessagesStatus from '../components/OlderMessagesStatus';
import { styles } from './MessagesScreen.styles';

export default { title: 'Messages/List' };

const scenario = buildRoundScenario();
const options = { scenario, tab: 'Messages' } as const;

export const Default = defineAppStory(options);

export const Offline = defineAppStory({ ...options, network: 'offline' });

export const Empty = defineAppStory({ ...options, scenario: { profile: scenario.profile } });

export const Loading = defineAppStory({ ...options, overrideServices: STALLED_LISTENERS });

export const NotDownloaded = defineAppStory({ ...options, network: 'neverConnected' });

export const LoadFailed = defineAppStory({ ...options, overrideServices: FAILING_LISTENERS });

export const OlderMessageStates = defineAppStory({
  scenario,
  content: (
    <Screen>
      <Stack gap={SPACING.page} style={styles.content}>
        {(['loading', 'unavailable', 'failed'] as const).map(status => (
          <OlderMessagesStatus key={status} status={status} onRetry={() => {}} />
        ))}
      </Stack>
    </Screen>
  ),
});

const longNameCustomer = buildCustomer({
  name: 'Dr Wilhelmina Featherstonehaugh-Cholmondeley',
  balance_pence: 124_050,
});
const FIVE_HOURS_MS = 5 * 60 * 60 * 1000;

export const LongTextAnd120Messages = defineAppStory({
  ...options,
  scenario: {
    profile: scenario.profile,
    customers: [longNameCustomer, ...scenario.customers],
    visits: [buildVisit({ customer_id: longNameCustomer.id, status: 'done' })],
    messages: [
      buildMessage({
        customer_id: longNameCustomer.id,
        body: 'Hello Sam,\n\nThe builders have put scaffolding up. '.repeat(8),
      }),
      buildMessage({ customer_id: 'deleted-customer', body: '', received_at: Date.now() - 60_000 }),
      ...Array.from({ length: 118 }, (_, index) =>
        buildMessage({
          customer_id: pickCyclic(scenario.customers, index).id,
          received_at: Date.now() - (index + 1) * FIVE_HOURS_MS,
          read: index > 10,
        }),
      ),
    ],
  },
});
