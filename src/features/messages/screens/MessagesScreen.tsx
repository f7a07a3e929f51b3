import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function MessagesScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Replies" overline="Dayround" />
    </Screen>
  );
}
