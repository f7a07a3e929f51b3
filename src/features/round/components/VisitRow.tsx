import MessageSquareDot from 'lucide-react-native/icons/message-square-dot';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import PendingBadge from '../../../components/PendingBadge';
import {
  Badge,
  CardSegment,
  Icon,
  SectionHeader,
  Stack,
  Text,
  Touchable,
} from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitPricePence } from '../../../store/scheduleSelectors';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { createThemedStyles, SPACING } from '../../../theme';
import { getCustomerName, getShortAddress } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';
import type { VisitRowData } from '../visitRows';
import { getStatusLabel } from '../visitText';
import VisitMarker from './VisitMarker';

interface VisitRowProps extends VisitRowData {
  /** Highlights the visit that Run mode shows or will resume at. */
  isCurrent?: boolean;
  onPress?: (visitId: string) => void;
}

function VisitRow({
  visit,
  customer,
  visitNumber,
  hasUnreadMessage,
  groupTitle,
  isFirstInGroup,
  isLastInGroup,
  isCurrent = false,
  onPress,
}: VisitRowProps): ReactElement {
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, visit.id));
  const price = formatMoney(useAccountState(state => selectVisitPricePence(state, visit)));

  const address = getShortAddress(customer);
  const details = joinDetails([
    getCustomerName(customer),
    visit.status === 'skipped' && visit.skip_reason,
  ]);
  const statusLabel = getStatusLabel(visit, customer, formatMoney);
  const statusText = statusLabel?.label ?? (customer ? 'Nothing owed' : null);
  const isInactive = visit.status === 'skipped' || visit.status === 'moved';
  const titleColor = isInactive ? 'onSurfaceVariant' : 'onSurface';
  const labelParts = [
    `Stop ${visitNumber}`,
    address,
    details,
    price,
    visit.status === 'done' && 'Done',
    statusText,
    hasUnreadMessage && 'Unread reply',
    syncStatus === 'pending' && 'To send',
    syncStatus === 'failed' && 'Not sent',
  ];
  const label = [...new Set(labelParts)].filter(Boolean).join(', ');
  const rowStyle = [
    styles.row,
    isFirstInGroup && styles.first,
    isLastInGroup && styles.last,
    isCurrent && styles.current,
  ];

  const content = (
    <>
      <Stack align="center">
        <View style={[styles.connector, isFirstInGroup && styles.hidden]} />
        <VisitMarker status={visit.status} visitNumber={visitNumber} isCurrent={isCurrent} />
        <View style={[styles.connector, isLastInGroup && styles.hidden]} />
      </Stack>
      <View style={styles.body}>
        <Stack direction="row" align="flex-start" isWrapping style={styles.firstLine}>
          <Text variant="rowTitle" color={titleColor} style={styles.address}>
            {address}
          </Text>
          <Text variant="rowTitle" color={titleColor} isTabular>
            {price}
          </Text>
        </Stack>
        <View style={styles.secondLine}>
          <Text variant="secondary" style={styles.details}>
            {details}
          </Text>
          {hasUnreadMessage && <Icon icon={MessageSquareDot} size={17} color="primaryText" />}
          <View style={styles.badges}>
            <PendingBadge status={syncStatus} />
            {statusLabel ? (
              <Badge {...statusLabel} />
            ) : (
              <Text variant="secondary">{statusText}</Text>
            )}
          </View>
        </View>
      </View>
    </>
  );

  return (
    <View>
      {groupTitle ? <SectionHeader title={groupTitle} /> : null}
      <CardSegment isFirst={isFirstInGroup} isLast={isLastInGroup} hasDivider={false}>
        {onPress ? (
          <Touchable
            aria-label={label}
            feedback="highlight"
            onPress={() => onPress(visit.id)}
            style={rowStyle}
          >
            {content}
          </Touchable>
        ) : (
          <View accessible role="group" aria-label={label} style={rowStyle}>
            {content}
          </View>
        )}
      </CardSegment>
    </View>
  );
}

export default memo(VisitRow);

const useStyles = createThemedStyles(colors => ({
  row: { flexDirection: 'row', gap: SPACING.gap, paddingHorizontal: SPACING.page },
  // These offset the card's border, so that every row has the same height.
  first: { marginTop: -1 },
  last: { marginBottom: -1 },
  current: { backgroundColor: colors.primaryContainer },
  connector: { flex: 1, width: 2, backgroundColor: colors.outlineVariant },
  hidden: { opacity: 0 },
  body: { flex: 1, gap: 1, paddingVertical: 11 },
  firstLine: { columnGap: SPACING.controlGap },
  address: { flex: 1, minWidth: '55%' },
  secondLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: 2,
  },
  details: { flexShrink: 1 },
  badges: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'flex-end',
    gap: 4,
    maxWidth: '100%',
    minHeight: 24,
  },
}));
