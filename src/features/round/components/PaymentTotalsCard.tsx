import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Card, SegmentedBar, Stack, Text } from '../../../components/ui';
import type { PaymentMethod } from '../../../domain/documents';
import type { PaymentTotals } from '../../../domain/paymentTotals';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import { PAYMENT_METHODS } from '../../payments';

const METHOD_ORDER: PaymentMethod[] = ['cash', 'transfer', 'card'];

export default function PaymentTotalsCard({
  paymentTotals,
}: {
  paymentTotals: PaymentTotals;
}): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { collectedPence, collectedPenceByMethod, unpaidPence } = paymentTotals;
  const collected = formatMoney(collectedPence);
  const unpaid = formatMoney(unpaidPence);
  const methodTotals = METHOD_ORDER.filter(method => collectedPenceByMethod[method] > 0).map(
    method =>
      `${PAYMENT_METHODS[method].shortLabel} ${formatMoney(collectedPenceByMethod[method])}`,
  );

  return (
    <Card style={styles.card}>
      <Stack direction="row" align="flex-end" gap={SPACING.gap}>
        <Stack accessible role="group" aria-label={`${collected} collected`}>
          <Text variant="secondary">Collected</Text>
          <Text variant="title" color={collectedPence > 0 ? 'success' : 'onSurface'}>
            {collected}
          </Text>
        </Stack>
        <Stack accessible role="group" aria-label={`${unpaid} owed from today`} isFlexible>
          <Text variant="secondary" align="right">
            Owed from today
          </Text>
          <Text variant="title" color={unpaidPence > 0 ? 'warning' : 'onSurface'} align="right">
            {unpaid}
          </Text>
        </Stack>
      </Stack>
      {collectedPence + unpaidPence > 0 && (
        <SegmentedBar
          segments={[
            { color: 'successFill', weight: collectedPence },
            { color: 'warningFill', weight: unpaidPence },
          ]}
        />
      )}
      <Text variant="secondary">{joinDetails(methodTotals) || 'No payments taken today'}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.gap, marginHorizontal: SPACING.page },
});
