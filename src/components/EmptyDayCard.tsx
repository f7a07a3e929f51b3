import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactElement } from 'react';
import type { CalendarDate } from '../domain/dates';
import { Button, EmptyState } from './ui';
import VanIllustration from './VanIllustration';

export interface NextStep {
  message: string;
  buttonLabel: string;
  /** The date that the button opens. */
  date: CalendarDate;
}

interface EmptyDayCardProps {
  title: string;
  nextStep: NextStep;
  onOpenDate: (date: CalendarDate) => void;
}

/** A day without work, and a button that opens another date in Calendar. */
export default function EmptyDayCard({
  title,
  nextStep,
  onOpenDate,
}: EmptyDayCardProps): ReactElement {
  return (
    <EmptyState picture={<VanIllustration />} title={title} message={nextStep.message}>
      <Button
        label={nextStep.buttonLabel}
        icon={CalendarDays}
        variant="tinted"
        onPress={() => onOpenDate(nextStep.date)}
      />
    </EmptyState>
  );
}
