import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, type ReactElement } from 'react';
import { Icon, Stack, Text, Touchable } from '../../../components/ui';
import { countDaysBetween, type CalendarDate } from '../../../domain/dates';
import { buildWeekQuery } from '../../../domain/queries';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectDayTotals } from '../../../store/scheduleSelectors';
import { useQueries } from '../../../sync/useQueries';
import { createThemedStyles, RADII, SPACING } from '../../../theme';
import { formatDate, formatRelativeDate } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';

interface MoveDateOptionProps {
  date: CalendarDate;
  today: CalendarDate;
  isSelected: boolean;
  onSelect: (date: CalendarDate) => void;
}

/** "Tomorrow, Wed 13 Jan" or "Thursday 14 Jan", with the year when it is not the current one. */
function formatTitle(date: CalendarDate, today: CalendarDate): string {
  if (countDaysBetween(today, date) <= 1) {
    return `${formatRelativeDate(date, today)}, ${formatDate(date, 'EEE d MMM')}`;
  }
  const isSameYear = formatDate(date, 'yyyy') === formatDate(today, 'yyyy');
  return formatDate(date, isSameYear ? 'EEEE d MMM' : 'EEEE d MMM yyyy');
}

function useDayTotalsText(date: CalendarDate): string {
  const formatMoney = useMoneyFormatter();
  const status = useQueries(useMemo(() => [buildWeekQuery('round', date)], [date]));
  const { visitCount, valuePence } = useAccountState(state => selectDayTotals(state, date));
  if (status !== 'loaded') {
    return status === 'loading' ? 'Checking what’s booked…' : 'Bookings not on this phone yet';
  }
  return visitCount === 0
    ? 'Nothing booked'
    : `${formatCount(visitCount, 'stop')} · ${formatMoney(valuePence)} already booked`;
}

export default function MoveDateOption({
  date,
  today,
  isSelected,
  onSelect,
}: MoveDateOptionProps): ReactElement {
  const styles = useStyles();
  const totalsText = useDayTotalsText(date);
  const title = formatTitle(date, today);
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      aria-label={`${title}, ${totalsText}`}
      onPress={() => onSelect(date)}
      style={[styles.option, isSelected && styles.selected]}
    >
      <Stack isFlexible>
        <Text variant="rowTitle" color={isSelected ? 'primaryText' : 'onSurface'}>
          {title}
        </Text>
        <Text variant="secondary">{totalsText}</Text>
      </Stack>
      <Icon
        icon={isSelected ? CircleCheck : Circle}
        size={24}
        color={isSelected ? 'primaryText' : 'outline'}
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.gap,
    paddingHorizontal: SPACING.page,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colors.outlineVariant,
    borderRadius: RADII.control,
  },
  selected: {
    paddingHorizontal: SPACING.page - 1,
    paddingVertical: 9,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: colors.primaryContainer,
  },
}));
