import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState, type ReactElement } from 'react';
import { Button, FieldError, Sheet, SheetFooter, Stack } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Visit } from '../../../domain/documents';
import { getDayTotals } from '../../../domain/schedule';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useServices } from '../../../services/ServicesContext';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitDrafts } from '../../../store/scheduleSelectors';
import { SPACING } from '../../../theme';
import { formatDayName } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';
import { useVisitActions } from '../hooks/useVisitActions';
import { getMoveDateError, getMoveDates } from '../visitMoves';
import { selectVisitName } from '../visitText';
import MoveDateOption from './MoveDateOption';

interface MoveVisitsFormProps {
  /** In the order that they take on the target day. */
  visits: Visit[];
  onClose: () => void;
}

function MoveVisitsForm({ visits, onClose }: MoveVisitsFormProps): ReactElement {
  const { DatePicker } = useServices();
  const { moveVisits } = useVisitActions();
  const today = useAccountState(state => state.today);
  const { minimumDate, defaultDate, suggestedDates } = getMoveDates(visits, today);
  const [selectedDate, setSelectedDate] = useState(defaultDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  // A picked date replaces the last suggestion, so that the sheet keeps its height.
  const dates = suggestedDates.includes(selectedDate)
    ? suggestedDates
    : [...suggestedDates.slice(0, -1), selectedDate].sort();
  const error = getMoveDateError(visits, selectedDate, today);

  function handlePickDate(date: CalendarDate): void {
    setIsPickerOpen(false);
    setSelectedDate(date);
  }

  async function handleSubmit(): Promise<void> {
    // Stays set after success, because the sheet still receives taps while it animates closed.
    setIsSubmitted(true);
    if (await moveVisits(visits, selectedDate)) {
      onClose();
    } else {
      setIsSubmitted(false);
    }
  }

  return (
    <>
      <Stack gap={SPACING.controlGap}>
        <Stack role="radiogroup" aria-label="Move to" gap={SPACING.controlGap}>
          {dates.map(date => (
            <MoveDateOption
              key={date}
              date={date}
              today={today}
              isSelected={date === selectedDate}
              onSelect={setSelectedDate}
            />
          ))}
        </Stack>
        <Button
          label="Pick another date"
          icon={CalendarDays}
          variant="outlined"
          onPress={() => setIsPickerOpen(true)}
        />
      </Stack>
      <SheetFooter>
        {error ? <FieldError message={error} /> : null}
        <Button
          label={`Move ${formatCount(visits.length, 'stop')} to ${formatDayName(selectedDate, today)}`}
          size="large"
          isDisabled={error !== null}
          isLoading={isSubmitted}
          onPress={handleSubmit}
        />
      </SheetFooter>
      {isPickerOpen && (
        <DatePicker
          value={selectedDate}
          minimumDate={minimumDate}
          onSelect={handlePickDate}
          onCancel={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}

interface MoveVisitsSheetProps extends MoveVisitsFormProps {
  title: string;
}

export default function MoveVisitsSheet(props: MoveVisitsSheetProps): ReactElement {
  // Read once: the move itself empties a caller's live list before the sheet has closed.
  const [visits] = useState(props.visits);
  const formatMoney = useMoneyFormatter();
  const drafts = useAccountState(selectVisitDrafts);
  const value = formatMoney(getDayTotals(visits, drafts).valuePence);
  const onlyVisit = visits.length === 1 ? visits[0] : undefined;
  const subtitle = useAccountState(state =>
    onlyVisit
      ? `${selectVisitName(state, onlyVisit.customer_id)} · ${value}`
      : `${visits.length} stops worth ${value}. They keep their order.`,
  );

  return (
    <Sheet title={props.title} subtitle={subtitle} onClose={props.onClose}>
      <MoveVisitsForm visits={visits} onClose={props.onClose} />
    </Sheet>
  );
}
