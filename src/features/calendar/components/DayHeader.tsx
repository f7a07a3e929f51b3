import CloudRain from 'lucide-react-native/icons/cloud-rain';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, SectionHeader } from '../../../components/ui';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SPACING } from '../../../theme';
import { formatLongDate } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';
import { formatTotals } from '../calendarText';
import type { CalendarDay } from '../selectors';

interface DayHeaderProps {
  day: CalendarDay;
  isLoaded: boolean;
  scheduledCount: number;
  onMoveDay: () => void;
}

function getMoveLabel(scheduledCount: number, visitCount: number): string {
  if (scheduledCount < visitCount) {
    return `Move ${formatCount(scheduledCount, 'remaining stop')}`;
  }
  return visitCount === 1 ? 'Move this stop' : `Move all ${visitCount} stops`;
}

export default function DayHeader({
  day,
  isLoaded,
  scheduledCount,
  onMoveDay,
}: DayHeaderProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  return (
    <>
      <SectionHeader
        title={formatLongDate(day.date)}
        detail={isLoaded ? formatTotals(day, formatMoney) : undefined}
      />
      {isLoaded && scheduledCount > 0 && (
        <Button
          label={getMoveLabel(scheduledCount, day.count)}
          icon={CloudRain}
          variant="outlined"
          onPress={onMoveDay}
          style={styles.moveButton}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  moveButton: { marginBottom: SPACING.controlGap },
});
