import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function BalancesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Owed" overline="Dayround" />
    </Screen>
  );
}
