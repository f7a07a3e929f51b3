import Clock from 'lucide-react-native/icons/clock';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import PendingBadge from '../../../components/PendingBadge';
import { Badge, CardSegment, Stack, Text } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { getCustomerName } from '../../../utils/customers';
import { formatRelativeDateTime } from '../../../utils/dateText';
import { joinDetails } from '../../../utils/text';
import { getEntryTitle, isTitledByAddress } from '../outboxText';
import type { OutboxEntry } from '../selectors';
import RejectionDetails, { type RejectionActions } from './RejectionDetails';

interface OutboxRowProps extends OutboxEntry {
  today: CalendarDate;
  isLast: boolean;
  actions: RejectionActions;
}

function OutboxRow({ today, isLast, actions, ...entry }: OutboxRowProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { item, customer, blockerId } = entry;
  const isFailed = item.status === 'failed';
  const isBlocked = blockerId !== null && !isFailed;

  return (
    <CardSegment isFirst={false} isLast={isLast}>
      <Stack gap={10} style={styles.row}>
        <Stack accessible gap={2}>
          <Text variant="bodyStrong">{getEntryTitle(entry, formatMoney)}</Text>
          <Stack direction="row" justify="space-between" gap={4} isWrapping>
            <Text variant="secondary" style={styles.details}>
              {joinDetails([
                isTitledByAddress(entry) && getCustomerName(customer),
                formatRelativeDateTime(item.created_at, today),
              ])}
            </Text>
            {isBlocked ? (
              <Badge label="Waiting" icon={Clock} />
            ) : (
              <PendingBadge status={isFailed ? 'failed' : 'pending'} />
            )}
          </Stack>
          {isBlocked && <Text variant="secondary">Held up by an update that wasn’t sent.</Text>}
        </Stack>
        <RejectionDetails entry={entry} actions={actions} />
      </Stack>
    </CardSegment>
  );
}

export default memo(OutboxRow);

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.page, paddingVertical: SPACING.gap },
  details: { flexShrink: 1 },
});
