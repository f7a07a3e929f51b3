import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Sun from 'lucide-react-native/icons/sun';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Button, Card, IconButton, Stack, Text, useAnnouncement } from '../../../components/ui';
import { addCalendarDays, getWeekStart, type CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import type { QueryStatus } from '../../../store/syncSelectors';
import { SPACING } from '../../../theme';
import { formatTotals, formatWeekRange } from '../calendarText';
import { DAYS_PER_WEEK, type CalendarWeek } from '../selectors';
import SwipeArea from './SwipeArea';
import WeekStrip from './WeekStrip';

const CARD_PADDING = 6;

interface WeekCardProps {
  week: CalendarWeek;
  status: QueryStatus;
  today: CalendarDate;
  selectedDate: CalendarDate;
  onSelectDate: (date: CalendarDate) => void;
}

export default function WeekCard({
  week,
  status,
  today,
  selectedDate,
  onSelectDate,
}: WeekCardProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const stripWidth = useWindowDimensions().width - 2 * (SPACING.page + CARD_PADDING);
  const weekRange = formatWeekRange(getWeekStart(selectedDate));
  const missingText = status === 'loading' ? 'Loading…' : 'Not downloaded';
  useAnnouncement(weekRange);

  const changeWeek = useCallback(
    (weekCount: number) => onSelectDate(addCalendarDays(selectedDate, weekCount * DAYS_PER_WEEK)),
    [onSelectDate, selectedDate],
  );

  return (
    <Card variant="flush" style={styles.card}>
      <Stack direction="row">
        <IconButton icon={ChevronLeft} label="Previous week" onPress={() => changeWeek(-1)} />
        <Stack isFlexible style={styles.titles}>
          <Text variant="rowTitle" role="heading" align="center">
            {weekRange}
          </Text>
          <Text variant="secondary" align="center">
            {status === 'loaded' ? formatTotals(week, formatMoney) : missingText}
          </Text>
        </Stack>
        <IconButton icon={ChevronRight} label="Next week" onPress={() => changeWeek(1)} />
      </Stack>
      <SwipeArea onSwipe={changeWeek}>
        <WeekStrip
          days={week.days}
          width={stripWidth}
          isLoaded={status === 'loaded'}
          today={today}
          selectedDate={selectedDate}
          onSelectDate={onSelectDate}
        />
      </SwipeArea>
      {week.days.every(day => day.date !== today) && (
        <Button
          label="Back to today"
          icon={Sun}
          variant="link"
          onPress={() => onSelectDate(today)}
          style={styles.todayButton}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: CARD_PADDING },
  titles: { paddingVertical: 8 },
  todayButton: { marginBottom: -CARD_PADDING },
});
