import type { ReactElement } from 'react';
import { Card, SegmentedBar, Stack, Text } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING, type ColorName } from '../../../theme';
import { AGE_BUCKETS, type AgeBucket } from '../balanceAge';
import type { Balances } from '../selectors';

const LEGEND: Record<AgeBucket, { label: string; color: ColorName }> = {
  under30: { label: 'Under 30 days', color: 'inversePrimary' },
  from30: { label: '30–59 days', color: 'accent' },
  from60: { label: '60+ days', color: 'inverseDanger' },
  undated: { label: 'No date', color: 'onInverse' },
};

export default function BalanceSummaryCard({
  totalPence,
  penceByAge,
}: Omit<Balances, 'rows'>): ReactElement {
  const formatMoney = useMoneyFormatter();
  const buckets = AGE_BUCKETS.filter(bucket => bucket !== 'undated' || penceByAge.undated > 0);

  return (
    <Card variant="inverse">
      <Stack accessible>
        <Text variant="secondary" color="onInverseVariant">
          Total owed
        </Text>
        <Text variant="amount" color="onInverse">
          {formatMoney(totalPence)}
        </Text>
      </Stack>
      <SegmentedBar
        segments={buckets.map(bucket => ({
          color: LEGEND[bucket].color,
          weight: penceByAge[bucket],
        }))}
      />
      <Stack direction="row" justify="space-between" gap={SPACING.controlGap} isWrapping>
        {buckets.map(bucket => {
          const { label, color } = LEGEND[bucket];
          const amount = formatMoney(penceByAge[bucket]);
          return (
            <Stack key={bucket} accessible role="group" aria-label={`${label}: ${amount}`}>
              <Text variant="rowTitle" color={color}>
                {amount}
              </Text>
              <Text variant="secondary" color="onInverseVariant">
                {label}
              </Text>
            </Stack>
          );
        })}
      </Stack>
    </Card>
  );
}
