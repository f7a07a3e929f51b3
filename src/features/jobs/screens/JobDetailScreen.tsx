import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function JobDetailScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Job" overline="Dayround" />
    </Screen>
  );
}
