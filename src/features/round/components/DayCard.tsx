import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, ButtonRow, Card, Stack, Text } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { formatCount, joinDetails } from '../../../utils/text';
import type { RoundTodayData } from '../selectors';
import DayProgressBar from './DayProgressBar';
import OpenDayButton from './OpenDayButton';

interface DayCardProps {
  day: RoundTodayData;
  onMoveRemaining: () => void;
  onOpenDay: () => void;
}

export default function DayCard({ day, onMoveRemaining, onOpenDay }: DayCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { rows, roundNames, totals, progress } = day;
  const { counts, donePence } = progress;
  const isFinished = counts.scheduled === 0;

  return (
    <Card variant="inverse" style={styles.card}>
      <Stack>
        <Text variant="secondary" color="onInverseVariant">
          {joinDetails([
            roundNames.length > 1 ? `${roundNames.length} rounds` : roundNames[0],
            formatCount(totals.visitCount, 'stop'),
            counts.moved > 0 && `${counts.moved} moved`,
          ])}
        </Text>
        <Stack direction="row" justify="space-between" gap={SPACING.gap}>
          <Text variant="amount" color="onInverse">
            {formatMoney(totals.valuePence)}
          </Text>
          <Stack isFlexible>
            <Text variant="bodyStrong" color="onInverse" align="right">
              {isFinished ? 'Finished' : `${counts.scheduled} to go`}
            </Text>
            {counts.done > 0 && (
              <Text variant="secondary" color="onInverseVariant" align="right">
                {`${formatMoney(donePence)} ${isFinished ? 'done' : 'done so far'}`}
              </Text>
            )}
          </Stack>
        </Stack>
      </Stack>
      <DayProgressBar rows={rows} progress={progress} variant="inverse" />
      <ButtonRow>
        {!isFinished && (
          <Button
            label="Move remaining"
            variant="inverseTinted"
            onPress={onMoveRemaining}
            style={styles.button}
          />
        )}
        <OpenDayButton
          day={day}
          variant="inverseFilled"
          onPress={onOpenDay}
          style={styles.button}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 14 },
  // Keeps both buttons in one row on a 360-point screen.
  button: { paddingHorizontal: SPACING.controlGap },
});
