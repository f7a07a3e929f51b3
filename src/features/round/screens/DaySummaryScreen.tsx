import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function DaySummaryScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Summary" overline="Dayround" />
    </Screen>
  );
}
