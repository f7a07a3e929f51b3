import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../components/ui';
import VanIllustration from '../../../components/VanIllustration';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter, type MoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { formatDayName } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';
import type { RoundTodayData } from '../selectors';

interface EmptyDayCardProps {
  day: RoundTodayData;
  onOpenCalendar: (date: CalendarDate) => void;
}

function getNextStep(
  { date: today, nextWorkDay }: RoundTodayData,
  formatMoney: MoneyFormatter,
): { message: string; buttonLabel: string; date: CalendarDate } {
  if (!nextWorkDay) {
    return {
      message: 'Stops appear here as soon as they’re booked on the dashboard.',
      buttonLabel: 'Open Calendar',
      date: today,
    };
  }
  const { date, visitCount, valuePence } = nextWorkDay;
  const dayName = formatDayName(date, today);
  return {
    message: `Next up is ${dayName}: ${formatCount(visitCount, 'stop')}, ${formatMoney(valuePence)}.`,
    buttonLabel: `See ${dayName}`,
    date,
  };
}

export default function EmptyDayCard({ day, onOpenCalendar }: EmptyDayCardProps): ReactElement {
  const { message, buttonLabel, date } = getNextStep(day, useMoneyFormatter());
  return (
    <EmptyState picture={<VanIllustration />} title="Nothing on the round today." message={message}>
      <Button
        label={buttonLabel}
        icon={CalendarDays}
        variant="tinted"
        onPress={() => onOpenCalendar(date)}
      />
    </EmptyState>
  );
}
