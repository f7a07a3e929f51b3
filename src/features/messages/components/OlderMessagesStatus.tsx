import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { Button, Notice, Skeleton, Stack } from '../../../components/ui';
import type { QueryStatus } from '../../../store/syncSelectors';
import { SPACING } from '../../../theme';

interface OlderMessagesStatusProps {
  status: QueryStatus;
  onRetry: () => unknown;
}

export default function OlderMessagesStatus({
  status,
  onRetry,
}: OlderMessagesStatusProps): ReactElement | null {
  switch (status) {
    case 'loaded':
      return null;
    case 'loading':
      return <Skeleton rowCount={2} />;
    case 'unavailable':
      return (
        <Notice
          variant="warning"
          icon={CloudOff}
          message="Older replies will load when you have signal."
        />
      );
    case 'failed':
      return (
        <Stack gap={SPACING.controlGap}>
          <Notice variant="danger" message="Couldn’t load older replies." />
          <Button label="Try again" icon={RefreshCw} variant="outlined" onPress={onRetry} />
        </Stack>
      );
  }
}
