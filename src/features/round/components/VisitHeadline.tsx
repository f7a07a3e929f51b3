import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import PendingBadge from '../../../components/PendingBadge';
import { Badge, Icon, Stack, Text, Touchable } from '../../../components/ui';
import { isVisitUncharged } from '../../../domain/visitPrice';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitPricePence } from '../../../store/scheduleSelectors';
import { selectDocumentSyncStatus } from '../../../store/syncSelectors';
import { SIZES, SPACING, TYPOGRAPHY } from '../../../theme';
import { getCustomerName, getLastAddressLine, getShortAddress } from '../../../utils/customers';
import { joinDetails } from '../../../utils/text';
import type { VisitRowData } from '../visitRows';
import { getBalanceLabels } from '../visitText';

/** An address with less window width than this per character is set in smaller type. */
const MIN_WIDTH_PER_TITLE_CHARACTER = 20.5;

interface VisitHeadlineProps {
  row: VisitRowData;
  onChangePrice: () => void;
}

export default function VisitHeadline({
  row: { visit, customer },
  onChangePrice,
}: VisitHeadlineProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const syncStatus = useAccountState(state => selectDocumentSyncStatus(state, visit.id));
  const pricePence = useAccountState(state => selectVisitPricePence(state, visit));
  const originalPricePence = visit.original_price_pence ?? visit.price_pence;
  const address = getShortAddress(customer);
  const { width } = useWindowDimensions();
  const textVariant = width / address.length < MIN_WIDTH_PER_TITLE_CHARACTER ? 'headline' : 'title';
  // Makes the price a full touch target without moving the lines around it.
  const pricePadding = (SIZES.touchTarget - TYPOGRAPHY[textVariant].lineHeight) / 2;
  const price = formatMoney(pricePence);
  const balanceLabels = customer ? getBalanceLabels(visit, customer, formatMoney) : [];

  return (
    <Stack gap={4}>
      <Stack direction="row" align="flex-start" isWrapping style={styles.firstLine}>
        <Text variant={textVariant} role="heading" style={styles.address}>
          {address}
        </Text>
        {isVisitUncharged(visit) ? (
          <Touchable
            aria-label={`Change price, ${price}`}
            onPress={onChangePrice}
            style={[
              styles.priceButton,
              { marginVertical: -pricePadding, paddingVertical: pricePadding },
            ]}
          >
            <Text variant={textVariant}>{price}</Text>
            <Icon icon={Pencil} size={18} color="onSurfaceVariant" />
          </Touchable>
        ) : (
          <Text variant={textVariant}>{price}</Text>
        )}
      </Stack>
      <Stack direction="row" gap={4} isWrapping style={styles.details}>
        <Text color="onSurfaceVariant" style={styles.customer}>
          {joinDetails([getCustomerName(customer), getLastAddressLine(customer)])}
        </Text>
        <Stack direction="row" gap={4} isWrapping style={styles.badges}>
          {pricePence !== originalPricePence && (
            <Badge label={`Usually ${formatMoney(originalPricePence)}`} variant="primary" />
          )}
          {balanceLabels.map(({ label, variant }) => (
            <Badge key={label} label={label} variant={variant} />
          ))}
          <PendingBadge status={syncStatus} />
        </Stack>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  firstLine: { columnGap: SPACING.gap },
  address: { flex: 1, minWidth: '58%' },
  priceButton: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  // The price button's touch target extends under this row.
  details: { pointerEvents: 'box-none' },
  customer: { flexGrow: 1, flexShrink: 1 },
  badges: { maxWidth: '100%' },
});
