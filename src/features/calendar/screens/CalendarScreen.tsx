import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function CalendarScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Calendar" overline="Dayround" />
    </Screen>
  );
}
