import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import { Button, EmptyState } from '../../../components/ui';
import VanIllustration from '../../../components/VanIllustration';
import type { CalendarDate } from '../../../domain/dates';
import { formatDayName } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';
import type { NextWorkDay } from '../selectors';

interface EmptyDayCardProps {
  today: CalendarDate;
  nextWorkDay: NextWorkDay | null;
  onOpenDay: (date: CalendarDate) => void;
}

export default function EmptyDayCard({
  today,
  nextWorkDay,
  onOpenDay,
}: EmptyDayCardProps): ReactElement {
  const dayName = nextWorkDay && formatDayName(nextWorkDay.date, today);
  return (
    <EmptyState
      picture={<VanIllustration />}
      title="No jobs today."
      message={
        nextWorkDay
          ? `Next up is ${dayName}: ${formatCount(nextWorkDay.jobCount, 'job')}.`
          : 'New jobs from the office will appear here.'
      }
    >
      {nextWorkDay && (
        <Button
          label={`See ${dayName}`}
          icon={CalendarDays}
          variant="tinted"
          onPress={() => onOpenDay(nextWorkDay.date)}
        />
      )}
    </EmptyState>
  );
}
