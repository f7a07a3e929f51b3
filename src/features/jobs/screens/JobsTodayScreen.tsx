import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function JobsTodayScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Today" overline="Dayround" />
    </Screen>
  );
}
