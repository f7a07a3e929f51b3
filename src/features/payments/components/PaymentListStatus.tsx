import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, Card, IconCircle, ListRow, Notice, Skeleton, Stack } from '../../../components/ui';
import type { QueryStatus } from '../../../store/syncSelectors';
import { SPACING } from '../../../theme';

interface PaymentListStatusProps {
  status: QueryStatus;
  isOnline: boolean;
  isEmpty: boolean;
  onRetry: () => unknown;
}

/** Says when the payments below it may be incomplete, or why there are none. */
export default function PaymentListStatus({
  status,
  isOnline,
  isEmpty,
  onRetry,
}: PaymentListStatusProps): ReactElement | null {
  if (!isOnline) {
    return (
      <Stack style={styles.status}>
        <Notice
          variant="warning"
          icon={CloudOff}
          message={
            isEmpty
              ? 'No signal, and none of their payments are on this phone.'
              : 'No signal. These are the payments on this phone; there may be more.'
          }
        />
      </Stack>
    );
  }
  if (status === 'failed') {
    return (
      <Stack style={styles.status}>
        <Notice variant="danger" message="Couldn’t load their payments, so some may be missing." />
        <Button label="Try again" icon={RefreshCw} variant="outlined" onPress={onRetry} />
      </Stack>
    );
  }
  if (!isEmpty) {
    return null;
  }
  return status === 'loading' ? (
    <Skeleton rowCount={3} />
  ) : (
    <Card variant="flush">
      <ListRow
        title="No payments yet"
        subtitle="Each one you take will show here."
        leading={<IconCircle icon={Wallet} variant="neutral" size={36} />}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  status: { gap: SPACING.controlGap, paddingBottom: SPACING.controlGap },
});
