import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { Button, ButtonRow, Card, IconCircle, Stack, Text } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Visit } from '../../../domain/documents';
import { getDayTotals } from '../../../domain/schedule';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitDrafts } from '../../../store/scheduleSelectors';
import { SPACING } from '../../../theme';
import { formatDayName } from '../../../utils/dateText';
import { formatCount } from '../../../utils/text';

interface OverdueCardProps {
  visits: Visit[];
  today: CalendarDate;
  onMoveToToday: () => unknown;
  onPickDate: () => void;
}

export default function OverdueCard({
  visits,
  today,
  onMoveToToday,
  onPickDate,
}: OverdueCardProps): ReactElement | null {
  const formatMoney = useMoneyFormatter();
  const { valuePence } = getDayTotals(visits, useAccountState(selectVisitDrafts));
  const [firstVisit] = visits;
  if (!firstVisit) {
    return null;
  }
  const isFromOneDay = visits.every(visit => visit.date === firstVisit.date);
  const origin = isFromOneDay ? formatDayName(firstVisit.date, today) : 'earlier days';

  return (
    <Card>
      <Stack direction="row" gap={SPACING.gap}>
        <IconCircle icon={Clock} variant="warning" />
        <Stack isFlexible>
          <Text variant="rowTitle">{`${formatCount(visits.length, 'stop')} left over from ${origin}`}</Text>
          <Text variant="secondary">{`Worth ${formatMoney(valuePence)}`}</Text>
        </Stack>
      </Stack>
      <ButtonRow>
        <Button label="Pick a day" variant="outlined" onPress={onPickDate} />
        <Button
          label={visits.length === 1 ? 'Do it today' : 'Do them today'}
          variant="tinted"
          onPress={onMoveToToday}
        />
      </ButtonRow>
    </Card>
  );
}
