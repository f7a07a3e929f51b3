import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import type { QueryStatus } from '../store/syncSelectors';
import { Button, EmptyState, IconCircle, Skeleton } from './ui';

interface QueryPlaceholderProps {
  status: Exclude<QueryStatus, 'loaded'>;
  /** What is missing, as it reads in mid-sentence: "today’s round", "this week". */
  subject: string;
  hasSummaryCard?: boolean;
  onRetry: () => unknown;
}

/** Stands where content will be, so that data which is not downloaded never looks empty. */
export default function QueryPlaceholder({
  status,
  subject,
  hasSummaryCard,
  onRetry,
}: QueryPlaceholderProps): ReactElement {
  if (status === 'loading') {
    return <Skeleton hasSummaryCard={hasSummaryCard} />;
  }
  const isOffline = status === 'unavailable';
  return (
    <EmptyState
      picture={
        <IconCircle
          icon={isOffline ? CloudOff : CircleAlert}
          variant={isOffline ? 'warning' : 'danger'}
          size={72}
        />
      }
      title={isOffline ? 'Not on this phone yet' : `Couldn’t load ${subject}`}
      message={
        isOffline
          ? `Dayround will download ${subject} when you have signal.`
          : 'Try again. If it keeps happening, ask the office to check your account.'
      }
    >
      <Button label="Try again" icon={RefreshCw} variant="tinted" onPress={onRetry} />
    </EmptyState>
  );
}
