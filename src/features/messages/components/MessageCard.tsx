import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Avatar, Card, Stack, Text } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Customer, Message } from '../../../domain/documents';
import { createThemedStyles, FONTS, RADII, SPACING } from '../../../theme';
import { getCustomerName, getShortAddress } from '../../../utils/customers';
import { formatRelativeDateTime } from '../../../utils/dateText';
import { getMessageText } from '../messageText';

interface MessageCardProps {
  message: Message;
  customer: Customer | undefined;
  today: CalendarDate;
}

export default function MessageCard({ message, customer, today }: MessageCardProps): ReactElement {
  const styles = useStyles();
  const name = getCustomerName(customer);
  return (
    <Card>
      <Stack direction="row" gap={SPACING.gap}>
        <Avatar name={name} />
        <Stack accessible gap={2} isFlexible>
          <Text variant="rowTitle">{name}</Text>
          <Text variant="secondary">{getShortAddress(customer, 2)}</Text>
        </Stack>
      </Stack>
      <View style={styles.bubble}>
        <Text variant="heading" selectable style={styles.body}>
          {getMessageText(message)}
        </Text>
        <Text variant="secondary">{formatRelativeDateTime(message.received_at, today)}</Text>
      </View>
    </Card>
  );
}

const useStyles = createThemedStyles(colors => ({
  bubble: {
    gap: SPACING.controlGap,
    padding: SPACING.page,
    borderRadius: RADII.summaryCard,
    borderTopLeftRadius: 4,
    backgroundColor: colors.primaryContainer,
  },
  body: { fontFamily: FONTS.medium, lineHeight: 28 },
}));
