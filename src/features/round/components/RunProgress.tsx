import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Stack, Text } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { joinDetails } from '../../../utils/text';
import type { RunModeData } from '../selectors';
import DayProgressBar from './DayProgressBar';

export default function RunProgress({ data }: { data: RunModeData }): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { rows, progress, paymentTotals, currentRow } = data;
  const { done, skipped, moved } = progress.counts;
  return (
    <Stack gap={SPACING.controlGap}>
      <DayProgressBar
        rows={rows}
        progress={progress}
        variant="surface"
        currentVisitId={currentRow?.visit.id}
      />
      <Stack direction="row" justify="space-between" isWrapping style={styles.figures}>
        <Text variant="secondary">
          {joinDetails([
            `${done} done`,
            skipped > 0 && `${skipped} skipped`,
            moved > 0 && `${moved} moved`,
          ])}
        </Text>
        <Text variant="secondary">
          {`${formatMoney(paymentTotals.collectedPence)} collected · ${formatMoney(paymentTotals.unpaidPence)} owed`}
        </Text>
      </Stack>
    </Stack>
  );
}

const styles = StyleSheet.create({
  figures: { columnGap: SPACING.controlGap },
});
