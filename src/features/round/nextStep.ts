import type { NextStep } from '../../components/EmptyDayCard';
import type { MoneyFormatter } from '../../hooks/useMoneyFormatter';
import { formatDayName } from '../../utils/dateText';
import { formatCount } from '../../utils/text';
import type { RoundTodayData } from './selectors';

export function getNextStep(
  { date: today, nextWorkDay }: RoundTodayData,
  formatMoney: MoneyFormatter,
): NextStep {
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
