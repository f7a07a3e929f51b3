import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { createThemedStyles, RADII, type ColorName } from '../../../theme';
import { formatDate, formatLongDate } from '../../../utils/dateText';
import { formatTotals } from '../calendarText';
import type { CalendarDay } from '../selectors';

const MAX_BAR_HEIGHT = 34;
const MIN_BAR_HEIGHT = 4;

/** Seven columns share the screen's width. The heading below repeats the day at full scale. */
const MAX_FONT_SCALE = 1.25;

interface DayColumnProps {
  day: CalendarDay;
  /** False while the week is not on the phone, when the totals of `day` mean nothing. */
  isLoaded: boolean;
  isToday: boolean;
  isSelected: boolean;
  /** From 0 to 1, relative to the week's busiest day. */
  barRatio: number;
  caption: string | undefined;
  captionFontSize: number;
  onSelect: (date: CalendarDate) => void;
}

function getTextColor({ day, isLoaded, isToday, isSelected }: DayColumnProps): ColorName {
  if (isSelected) {
    return 'onPrimary';
  }
  if (isToday) {
    return 'primaryText';
  }
  return isLoaded && day.count > 0 ? 'onSurface' : 'onSurfaceVariant';
}

export default function DayColumn(props: DayColumnProps): ReactElement {
  const { day, isLoaded, isToday, isSelected, barRatio, caption, captionFontSize } = props;
  const styles = useStyles();
  const formatMoney = useMoneyFormatter();
  const color = getTextColor(props);
  const labelParts = [
    formatLongDate(day.date),
    isToday && 'today',
    isLoaded ? formatTotals(day, formatMoney) : 'not on this phone yet',
  ];

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={labelParts.filter(Boolean).join(', ')}
      onPress={() => props.onSelect(day.date)}
      style={[styles.column, isToday && styles.today, isSelected && styles.selected]}
    >
      <Stack aria-hidden align="center" gap={3}>
        <Text variant="caption" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(day.date, 'EEE')}
        </Text>
        <Text variant="heading" color={color} maxFontSizeMultiplier={MAX_FONT_SCALE}>
          {formatDate(day.date, 'd')}
        </Text>
        <View style={[styles.barTrack, !isLoaded && styles.hidden]}>
          <View
            style={[
              styles.bar,
              barRatio === 0 && styles.emptyBar,
              isSelected && styles.selectedBar,
              { height: Math.max(barRatio * MAX_BAR_HEIGHT, MIN_BAR_HEIGHT) },
            ]}
          />
        </View>
        <Text
          variant="badge"
          color={color}
          allowFontScaling={false}
          style={[styles.caption, { fontSize: captionFontSize }]}
        >
          {caption ?? '–'}
        </Text>
        {day.valuePence !== null && (
          <Stack direction="row" gap={1} style={!isLoaded && styles.hidden}>
            <Icon icon={MapPin} size={11} color={color} />
            <Text variant="caption" color={color} allowFontScaling={false}>
              {day.count}
            </Text>
          </Stack>
        )}
      </Stack>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: { flex: 1, paddingVertical: 9, borderRadius: RADII.control },
  today: { backgroundColor: colors.primaryContainer },
  selected: { backgroundColor: colors.primary },
  barTrack: { justifyContent: 'flex-end', height: MAX_BAR_HEIGHT, marginBottom: 2 },
  bar: { width: 14, borderRadius: 4, backgroundColor: colors.inversePrimary },
  emptyBar: { backgroundColor: colors.outlineVariant },
  selectedBar: { backgroundColor: colors.onPrimary },
  caption: { letterSpacing: -0.3 },
  // Keeps the column's height, so that nothing moves when the week loads.
  hidden: { opacity: 0 },
}));
