import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function MessageDetailScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Reply" overline="Dayround" />
    </Screen>
  );
}
