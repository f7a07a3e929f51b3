import { useState, type ReactElement } from 'react';
import { Stack } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { TYPOGRAPHY } from '../../../theme';
import { formatColumnCaption } from '../calendarText';
import type { CalendarDay } from '../selectors';
import DayColumn from './DayColumn';

/** The width of a bold digit as a fraction of the font size. */
const CHARACTER_WIDTH_RATIO = 0.62;

interface WeekStripProps {
  days: CalendarDay[];
  isLoaded: boolean;
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

function getWorkload(day: CalendarDay): number {
  return day.valuePence ?? day.count;
}

/** One size for every column, which adjustsFontSizeToFit would not give. */
function getCaptionFontSize(captions: string[], stripWidth: number): number {
  const characterCount = Math.max(...captions.map(caption => caption.length));
  const columnWidth = stripWidth / captions.length;
  return Math.min(
    columnWidth / (characterCount * CHARACTER_WIDTH_RATIO),
    TYPOGRAPHY.badge.fontSize,
  );
}

export default function WeekStrip({
  days,
  isLoaded,
  today,
  selectedDate,
  onSelectDate,
}: WeekStripProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const [stripWidth, setStripWidth] = useState(Infinity);

  function getCaption(day: CalendarDay): string {
    return isLoaded ? formatColumnCaption(day, formatMoney) : '–';
  }

  const captionFontSize = getCaptionFontSize(days.map(getCaption), stripWidth);
  const highestWorkload = Math.max(...days.map(getWorkload), 1);

  return (
    <Stack
      role="radiogroup"
      aria-label="Day"
      direction="row"
      // A hidden tab can be laid out with no width.
      onLayout={event => setStripWidth(event.nativeEvent.layout.width || Infinity)}
    >
      {days.map(day => (
        <DayColumn
          key={day.date}
          day={day}
          isLoaded={isLoaded}
          isToday={day.date === today}
          isSelected={day.date === selectedDate}
          barRatio={getWorkload(day) / highestWorkload}
          caption={getCaption(day)}
          captionFontSize={captionFontSize}
          onSelect={onSelectDate}
        />
      ))}
    </Stack>
  );
}
