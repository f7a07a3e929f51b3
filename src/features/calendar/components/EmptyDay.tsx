import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../components/ui';
import VanIllustration from '../../../components/VanIllustration';
import { addCalendarDays, getWeekStart, type CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { formatDate } from '../../../utils/dateText';
import { formatTotals } from '../calendarText';
import { DAYS_PER_WEEK, type CalendarDay, type CalendarWeek } from '../selectors';

interface EmptyDayProps {
  day: CalendarDay;
  week: CalendarWeek;
  onSelectDate: (date: CalendarDate) => void;
}

export default function EmptyDay({ day, week, onSelectDate }: EmptyDayProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const nextWorkDay = week.days.find(({ date, count }) => date > day.date && count > 0);
  const nextDate = nextWorkDay?.date ?? addCalendarDays(getWeekStart(day.date), DAYS_PER_WEEK);
  const nextDayName = formatDate(nextDate, 'EEEE');

  return (
    <EmptyState
      picture={<VanIllustration />}
      title={day.valuePence === null ? 'No jobs on this day.' : 'No stops on this day.'}
      message={
        nextWorkDay
          ? `${nextDayName} has ${formatTotals(nextWorkDay, formatMoney)}.`
          : 'There’s nothing later in this week.'
      }
    >
      <Button
        label={nextWorkDay ? `See ${nextDayName}` : 'See the next week'}
        icon={CalendarDays}
        variant="tinted"
        onPress={() => onSelectDate(nextDate)}
      />
    </EmptyState>
  );
}
