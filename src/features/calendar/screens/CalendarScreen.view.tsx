import type { FlashListRef, ListRenderItemInfo } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement } from 'react';
import EmptyDayCard from '../../../components/EmptyDayCard';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import TabHeader from '../../../components/TabHeader';
import { CardSegment, FloatingFooter, List, Screen } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import type { Job } from '../../../domain/documents';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import type { QueryStatus } from '../../../store/syncSelectors';
import { formatDate } from '../../../utils/dateText';
import { JobRow } from '../../jobs';
import { VisitRow, type VisitRowData } from '../../round';
import { ActionUndoBar } from '../../undo';
import { getNextStep } from '../calendarText';
import DayHeader from '../components/DayHeader';
import WeekCard from '../components/WeekCard';
import type { CalendarDay, CalendarWeek } from '../selectors';
import { styles } from './CalendarScreen.styles';

type CalendarRow = VisitRowData | Job;

interface CalendarViewProps {
  today: CalendarDate;
  week: CalendarWeek;
  /** The selected day. */
  day: CalendarDay;
  status: QueryStatus;
  rows: CalendarRow[];
  scheduledCount: number;
  onSelectDate: (date: CalendarDate) => void;
  onOpenJob: (jobId: string) => void;
  onOpenVisit: (visitId: string) => void;
  onMoveDay: () => void;
  onRetry: () => unknown;
}

export default function CalendarView({
  today,
  week,
  day,
  status,
  rows,
  scheduledCount,
  onSelectDate,
  onOpenJob,
  onOpenVisit,
  onMoveDay,
  onRetry,
}: CalendarViewProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const listRef = useRef<FlashListRef<CalendarRow>>(null);
  const isLoaded = status === 'loaded';

  // A moved row or another screen can select a day while the strip is scrolled out of view.
  useEffect(() => {
    listRef.current?.scrollToTop();
  }, [day.date]);

  function renderRow({ item: row, index }: ListRenderItemInfo<CalendarRow>): ReactElement {
    return 'visit' in row ? (
      <VisitRow {...row} onPress={onOpenVisit} />
    ) : (
      <CardSegment isFirst={index === 0} isLast={index === rows.length - 1}>
        <JobRow job={row} onPress={onOpenJob} />
      </CardSegment>
    );
  }

  const header = (
    <>
      <WeekCard
        week={week}
        status={status}
        today={today}
        selectedDate={day.date}
        onSelectDate={onSelectDate}
      />
      <DayHeader
        day={day}
        isLoaded={isLoaded}
        scheduledCount={scheduledCount}
        onMoveDay={onMoveDay}
      />
    </>
  );

  const placeholder = isLoaded ? (
    <EmptyDayCard
      title={day.valuePence === null ? 'No jobs on this day.' : 'No stops on this day.'}
      nextStep={getNextStep(day.date, week, formatMoney)}
      onOpenDate={onSelectDate}
    />
  ) : (
    <QueryPlaceholder status={status} subject="this week" onRetry={onRetry} />
  );

  return (
    <Screen>
      <TabHeader title="Calendar" overline={formatDate(day.date, 'MMMM yyyy')} />
      <List
        ref={listRef}
        // The cache can hold part of a week that is not downloaded, such as a moved visit.
        data={isLoaded ? rows : []}
        keyExtractor={row => ('visit' in row ? row.visit.id : row.id)}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={placeholder}
        contentContainerStyle={styles.content}
      />
      <FloatingFooter>
        <ActionUndoBar />
      </FloatingFooter>
    </Screen>
  );
}
