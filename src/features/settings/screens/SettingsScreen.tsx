import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function SettingsScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Settings" overline="Dayround" />
    </Screen>
  );
}
