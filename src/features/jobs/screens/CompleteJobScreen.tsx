import type { ReactElement } from 'react';
import TabHeader from '../../../components/TabHeader';
import { Screen } from '../../../components/ui';

export default function CompleteJobScreen(): ReactElement {
  return (
    <Screen>
      <TabHeader title="Complete job" overline="Dayround" />
    </Screen>
  );
}
