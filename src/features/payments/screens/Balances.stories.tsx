import type { ReactElement } from 'react';
import {
  buildCardAttempt,
  buildCharge,
  buildChargedCustomer,
} from '../../../../dev/data/balanceBuilders';
import { buildCustomer, buildProfile } from '../../../../dev/data/builders';
import { buildRecordPayment } from '../../../../dev/data/mutationBuilders';
import { buildRoundScenario } from '../../../../dev/data/roundScenario';
import { defineAppStory } from '../../../../dev/harness/defineAppStory';
import type { FakeAppOptions } from '../../../../dev/harness/FakeApp';
import { FAILING_LISTENERS, STALLED_LISTENERS } from '../../../../dev/harness/serviceOverrides';
import { useAccountState } from '../../../store/accountStore';
import { filterByCustomer } from '../customerSearch';
import { selectBalances } from '../selectors';
import BalancesView from './BalancesScreen.view';

export default { title: 'Payments/Balances' };

const customer = buildChargedCustomer([buildCharge(6000, 7)], { name: 'Tom Whitaker' });
const scenario = buildRoundScenario();
scenario.customers.push(customer);

const options: FakeAppOptions = { scenario, tab: 'Balances' };

function SearchStory({ query }: { query: string }): ReactElement {
  const balances = useAccountState(selectBalances);
  return (
    <BalancesView
      status="loaded"
      balances={balances}
      matchingRows={filterByCustomer(balances.rows, query)}
      query={query}
      malformedDocumentCount={0}
      onQueryChange={() => {}}
      onOpenCustomer={() => {}}
      onOpenToday={() => {}}
      onRetry={() => {}}
    />
  );
}

export const Default = defineAppStory(options);

export const Empty = defineAppStory({ ...options, scenario: { profile: buildProfile() } });

export const Loading = defineAppStory({ ...options, overrideServices: STALLED_LISTENERS });

export const NotDownloaded = defineAppStory({ ...options, network: 'neverConnected' });

export const LoadFailed = defineAppStory({ ...options, overrideServices: FAILING_LISTENERS });

export const OfflineWithPending = defineAppStory({
  ...options,
  network: 'offline',
  preparePhone: phone => phone.enqueueAction([buildRecordPayment(customer, { amount_pence: 750 })]),
});

export const CardAttempt = defineAppStory({
  ...options,
  preparePhone: phone =>
    phone
      .getEngine()
      .records.updateRecord('cardAttempts', 'payment-1', () => buildCardAttempt(customer)),
});

export const Search = defineAppStory({ ...options, content: <SearchStory query="park" /> });

export const SearchWithoutMatches = defineAppStory({
  ...options,
  content: <SearchStory query="harrogate" />,
});

export const LongAndMissingValues = defineAppStory({
  ...options,
  scenario: {
    profile: buildProfile(),
    customers: [
      buildChargedCustomer([buildCharge(1_234_550, 412), buildCharge(104_025, 45)], {
        name: 'The Roundhay and Oakwood Residents’ Management Company',
        address: 'The Old Coach House at 1142 Wetherby Road, Roundhay',
      }),
      buildChargedCustomer([buildCharge(1800, 33)], { name: 'Zoë Lambert', balance_pence: 5400 }),
      buildCustomer({ name: '', address: '', balance_pence: 1500 }),
      buildChargedCustomer([buildCharge(1250, 0)]),
    ],
  },
});

export const SixtyRows = defineAppStory({
  ...options,
  scenario: {
    profile: buildProfile(),
    customers: scenario.customers.slice(0, 60).map(({ name, address }, index) =>
      buildChargedCustomer([buildCharge(1200 + index * 150, (index * 17) % 90)], {
        name,
        address,
      }),
    ),
  },
});
