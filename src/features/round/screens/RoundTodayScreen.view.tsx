import { useRef, useState, type ReactElement } from 'react';
import {
  View,
  type LayoutChangeEvent,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import EmptyDayCard from '../../../components/EmptyDayCard';
import MalformedDocumentsNotice from '../../../components/MalformedDocumentsNotice';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import TabHeader from '../../../components/TabHeader';
import { FloatingFooter, Screen, Stack } from '../../../components/ui';
import type { CalendarDate } from '../../../domain/dates';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { SIZES } from '../../../theme';
import { formatLongDate } from '../../../utils/dateText';
import { CardAttemptNotice } from '../../payments';
import { ActionUndoBar } from '../../undo';
import DayCard from '../components/DayCard';
import OpenDayButton from '../components/OpenDayButton';
import OverdueCard from '../components/OverdueCard';
import VisitList from '../components/VisitList';
import { getNextStep } from '../nextStep';
import type { RoundTodayData } from '../selectors';
import { styles } from './RoundTodayScreen.styles';

interface RoundTodayViewProps {
  day: RoundTodayData;
  onOpenDay: () => void;
  onOpenVisit: (visitId: string) => void;
  onOpenCalendar: (date: CalendarDate) => void;
  onMoveRemaining: () => void;
  onMoveOverdue: () => void;
  onMoveOverdueToToday: () => unknown;
  onUndo: (visitId: string) => void;
  onRetry: () => unknown;
}

export default function RoundTodayView({
  day,
  onOpenDay,
  onOpenVisit,
  onOpenCalendar,
  onMoveRemaining,
  onMoveOverdue,
  onMoveOverdueToToday,
  onUndo,
  onRetry,
}: RoundTodayViewProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const dayCardHeight = useRef(0);
  const [isDayCardScrolledAway, setIsDayCardScrolledAway] = useState(false);
  const { queryStatus } = day;
  const rows = queryStatus === 'loaded' ? day.rows : [];

  function handleDayCardLayout({ nativeEvent }: LayoutChangeEvent): void {
    dayCardHeight.current = nativeEvent.layout.height;
  }

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    setIsDayCardScrolledAway(nativeEvent.contentOffset.y > dayCardHeight.current - SIZES.button);
  }

  const placeholder =
    queryStatus === 'loaded' ? (
      <EmptyDayCard
        title="Nothing on the round today."
        nextStep={getNextStep(day, formatMoney)}
        onOpenDate={onOpenCalendar}
      />
    ) : (
      <QueryPlaceholder
        status={queryStatus}
        subject="today’s round"
        hasSummaryCard
        onRetry={onRetry}
      />
    );

  const listHeader = (
    <View style={[styles.listHeader, !rows[0]?.groupTitle && styles.listHeaderAboveCard]}>
      {rows.length > 0 && (
        <View onLayout={handleDayCardLayout}>
          <DayCard day={day} onMoveRemaining={onMoveRemaining} onOpenDay={onOpenDay} />
        </View>
      )}
      <CardAttemptNotice />
      <MalformedDocumentsNotice count={day.malformedDocumentCount} />
      {queryStatus === 'loaded' && (
        <OverdueCard
          visits={day.overdueVisits}
          today={day.date}
          onMoveToToday={onMoveOverdueToToday}
          onPickDate={onMoveOverdue}
        />
      )}
      {rows.length === 0 && placeholder}
    </View>
  );

  return (
    <Screen>
      <TabHeader title="Today" overline={formatLongDate(day.date)} />
      <Stack isFlexible>
        <VisitList
          rows={rows}
          currentVisitId={day.resumeVisitId}
          ListHeaderComponent={listHeader}
          contentContainerStyle={styles.listContent}
          onPressVisit={onOpenVisit}
          onScroll={handleScroll}
        />
        <FloatingFooter>
          <ActionUndoBar onUndo={onUndo} />
          {isDayCardScrolledAway && rows.length > 0 && (
            <OpenDayButton
              day={day}
              size="large"
              onPress={onOpenDay}
              style={styles.floatingButton}
            />
          )}
        </FloatingFooter>
      </Stack>
    </Screen>
  );
}
