import { useCallback, type ReactElement } from 'react';
import type { TabScreenProps } from '../../../navigation/routes';
import { useAccountState } from '../../../store/accountStore';
import { selectUnreadMessageCount } from '../../../store/messageSelectors';
import { useSyncEngine } from '../../../sync/contexts';
import { useMessagePages } from '../hooks/useMessagePages';
import { selectMessageList } from '../selectors';
import MessagesView from './MessagesScreen.view';

export default function MessagesScreen({ navigation }: TabScreenProps<'Messages'>): ReactElement {
  const engine = useSyncEngine();
  const { status, loadNextPage } = useMessagePages();
  const items = useAccountState(selectMessageList);
  const unreadCount = useAccountState(selectUnreadMessageCount);
  const today = useAccountState(state => state.today);

  const handleOpenMessage = useCallback(
    (messageId: string) => navigation.navigate('MessageDetail', { messageId }),
    [navigation],
  );

  return (
    <MessagesView
      items={items}
      unreadCount={unreadCount}
      today={today}
      status={status}
      onOpenMessage={handleOpenMessage}
      onEndReached={loadNextPage}
      onOpenToday={() => navigation.navigate('Today')}
      onRetry={() => engine.retryNow()}
    />
  );
}
