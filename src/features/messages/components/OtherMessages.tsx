import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardSegment, SectionHeader, Stack, Text, Touchable } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Message } from '../../../domain/documents';
import { SPACING } from '../../../theme';
import { formatRelativeDateTime } from '../../../utils/dateText';
import { getExcerpt } from '../../../utils/text';
import { getMessageText } from '../messageText';
import UnreadDot from './UnreadDot';

interface OtherMessagesProps {
  messages: Message[];
  today: CalendarDate;
  onOpenMessage: (messageId: string) => void;
}

export default function OtherMessages({
  messages,
  today,
  onOpenMessage,
}: OtherMessagesProps): ReactElement {
  return (
    <View>
      <SectionHeader title="Their other replies" />
      {messages.map((message, index) => (
        <CardSegment key={message.id} isFirst={index === 0} isLast={index === messages.length - 1}>
          <Touchable
            feedback="highlight"
            onPress={() => onOpenMessage(message.id)}
            style={styles.row}
          >
            <Stack gap={2} isFlexible>
              <Text numberOfLines={2}>{getExcerpt(getMessageText(message))}</Text>
              <Text variant="secondary">{formatRelativeDateTime(message.received_at, today)}</Text>
            </Stack>
            {!message.read && <UnreadDot />}
          </Touchable>
        </CardSegment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: SPACING.gap,
  },
});
