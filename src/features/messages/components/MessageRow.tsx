import MapPin from 'lucide-react-native/icons/map-pin';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, CardSegment, Stack, Text, Touchable } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { FONTS, SPACING } from '../../../theme';
import { getCustomerName } from '../../../utils/customers';
import { formatTime } from '../../../utils/dateText';
import { getExcerpt } from '../../../utils/text';
import { getMessageText, getTodayVisitLabel } from '../messageText';
import type { MessageRowData } from '../selectors';
import UnreadDot from './UnreadDot';

interface MessageRowProps extends MessageRowData {
  onOpen: (messageId: string) => void;
}

function MessageRow({
  message,
  customer,
  visitNumber,
  visitStatus,
  isFirstOfDay,
  isLastOfDay,
  onOpen,
}: MessageRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const name = getCustomerName(customer);
  const time = formatTime(message.received_at);
  const excerpt = getExcerpt(getMessageText(message));
  const visitLabel = visitNumber && visitStatus && getTodayVisitLabel(visitNumber, visitStatus);
  const balanceLabel = customer?.balance_pence && `Owes ${formatMoney(customer.balance_pence)}`;
  const labelParts = [!message.read && 'Unread', name, time, excerpt, visitLabel, balanceLabel];

  return (
    <CardSegment isFirst={isFirstOfDay} isLast={isLastOfDay}>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        feedback="highlight"
        onPress={() => onOpen(message.id)}
        style={styles.row}
      >
        <Avatar name={name} variant={message.read ? 'neutral' : 'tinted'} />
        <Stack gap={2} isFlexible>
          <Stack direction="row" gap={SPACING.controlGap}>
            <Text
              variant="sectionTitle"
              numberOfLines={2}
              style={[styles.name, message.read && styles.readName]}
            >
              {name}
            </Text>
            <Text variant="secondary" isTabular>
              {time}
            </Text>
            {!message.read && <UnreadDot />}
          </Stack>
          <Text
            variant="callout"
            color={message.read ? 'onSurfaceVariant' : 'onSurface'}
            numberOfLines={2}
            style={message.read && styles.readExcerpt}
          >
            {excerpt}
          </Text>
          {visitLabel || balanceLabel ? (
            <Stack direction="row" gap={6} isWrapping style={styles.badges}>
              {visitLabel ? (
                <Badge
                  label={visitLabel}
                  icon={MapPin}
                  variant={visitStatus === 'scheduled' ? 'primary' : 'neutral'}
                />
              ) : null}
              {balanceLabel ? <Badge label={balanceLabel} variant="warning" /> : null}
            </Stack>
          ) : null}
        </Stack>
      </Touchable>
    </CardSegment>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 14,
  },
  name: { flex: 1, minWidth: 0 },
  readName: { fontFamily: FONTS.medium },
  readExcerpt: { fontFamily: FONTS.regular },
  badges: { marginTop: 4 },
});
