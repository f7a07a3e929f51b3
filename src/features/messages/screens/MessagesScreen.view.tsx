import type { ListRenderItemInfo } from '@shopify/flash-list';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Sun from 'lucide-react-native/icons/sun';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import TabHeader from '../../../components/TabHeader';
import {
  Button,
  EmptyState,
  IconCircle,
  List,
  Screen,
  SectionHeader,
} from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { QueryStatus } from '../../../store/syncSelectors';
import MessageRow from '../components/MessageRow';
import OlderMessagesStatus from '../components/OlderMessagesStatus';
import { formatDayHeading } from '../messageText';
import type { MessageListItem } from '../selectors';
import { styles } from './MessagesScreen.styles';

interface MessagesViewProps {
  items: MessageListItem[];
  unreadCount: number;
  today: CalendarDate;
  status: QueryStatus;
  onOpenMessage: (messageId: string) => void;
  onEndReached: () => void;
  onOpenToday: () => void;
  onRetry: () => unknown;
}

function getItemKey(item: MessageListItem): string {
  return item.type === 'day' ? `day/${item.date}` : item.row.message.id;
}

export default function MessagesView({
  items,
  unreadCount,
  today,
  status,
  onOpenMessage,
  onEndReached,
  onOpenToday,
  onRetry,
}: MessagesViewProps): ReactElement {
  const hasMessages = items.length > 0;
  const readStatus = unreadCount > 0 ? `${unreadCount} unread` : 'All read';

  function renderItem({ item, index }: ListRenderItemInfo<MessageListItem>): ReactElement {
    return item.type === 'day' ? (
      <View style={index === 0 && styles.firstDay}>
        <SectionHeader title={formatDayHeading(item.date, today)} />
      </View>
    ) : (
      <MessageRow {...item.row} onOpen={onOpenMessage} />
    );
  }

  const placeholder =
    status === 'loaded' ? (
      <EmptyState
        picture={<IconCircle icon={MessageSquare} variant="primary" size={72} />}
        title="No replies yet"
        message="Your customers’ texts will show up here."
      >
        <Button label="See today’s round" icon={Sun} variant="tinted" onPress={onOpenToday} />
      </EmptyState>
    ) : (
      <QueryPlaceholder status={status} subject="your replies" onRetry={onRetry} />
    );

  return (
    <Screen>
      <TabHeader title="Replies" overline={hasMessages ? readStatus : 'From your customers'} />
      <List
        data={items}
        keyExtractor={getItemKey}
        getItemType={item => item.type}
        renderItem={renderItem}
        onEndReached={onEndReached}
        ListEmptyComponent={placeholder}
        ListFooterComponent={
          hasMessages ? <OlderMessagesStatus status={status} onRetry={onRetry} /> : null
        }
        ListFooterComponentStyle={styles.footer}
        contentContainerStyle={styles.content}
      />
    </Screen>
  );
}
