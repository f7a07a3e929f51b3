import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function RunModeScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Round" overline="Dayround" />
    </Screen>
  );
}
