import type { ReactElement } from 'react';
import { Stack } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { fitColumnCaptions } from '../columnCaptions';
import type { CalendarDay } from '../selectors';
import DayColumn from './DayColumn';

interface WeekStripProps {
  days: CalendarDay[];
  width: number;
  isLoaded: boolean;
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

function getWorkload(day: CalendarDay): number {
  return day.valuePence ?? day.count;
}

export default function WeekStrip({
  days,
  width,
  isLoaded,
  today,
  selectedDate,
  onSelectDate,
}: WeekStripProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const { captions, fontSize } = fitColumnCaptions(days, width / days.length, formatMoney);
  const highestWorkload = Math.max(...days.map(getWorkload), 1);

  return (
    <Stack role="radiogroup" aria-label="Day" direction="row">
      {days.map((day, index) => (
        <DayColumn
          key={day.date}
          day={day}
          isLoaded={isLoaded}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          barRatio={getWorkload(day) / highestWorkload}
          caption={isLoaded ? captions[index] : undefined}
          captionFontSize={fontSize}
          onSelect={onSelectDate}
        />
      ))}
    </Stack>
  );
}
