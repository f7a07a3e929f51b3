import type { ListRenderItem } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, type ReactElement } from 'react';
import {
  ActionBar,
  Button,
  ButtonRow,
  FloatingFooter,
  List,
  Screen,
  Stack,
} from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { formatCount } from '../../../utils/text';
import { ActionUndoBar } from '../../undo';
import PaymentTotalsCard from '../components/PaymentTotalsCard';
import SummaryHeader from '../components/SummaryHeader';
import SummaryRow from '../components/SummaryRow';
import type { DaySummaryData, SummaryRowData } from '../selectors';
import { styles } from './DaySummaryScreen.styles';

interface DaySummaryViewProps {
  summary: DaySummaryData;
  onPressVisit: (visit: Visit) => void;
  onMoveSkipped: () => void;
  onUndo: (visitId: string) => void;
  onContinue: () => void;
  onClose: () => void;
}

export default function DaySummaryView({
  summary: { date, progress, paymentTotals, rows },
  onPressVisit,
  onMoveSkipped,
  onUndo,
  onContinue,
  onClose,
}: DaySummaryViewProps): ReactElement {
  const { counts } = progress;
  const isFinished = counts.scheduled === 0;
  const renderRow = useCallback<ListRenderItem<SummaryRowData>>(
    ({ item }) => <SummaryRow {...item} onPress={onPressVisit} />,
    [onPressVisit],
  );

  return (
    <Screen statusBarBackground="surfaceInverse">
      <Stack isFlexible>
        <List
          data={rows}
          keyExtractor={row => row.visit.id}
          renderItem={renderRow}
          ListHeaderComponent={
            <>
              <SummaryHeader date={date} progress={progress} />
              <PaymentTotalsCard paymentTotals={paymentTotals} />
            </>
          }
          ListFooterComponent={
            counts.skipped > 0 ? (
              <Button
                label={`Move ${formatCount(counts.skipped, 'skipped stop')}`}
                icon={CalendarDays}
                variant="outlined"
                onPress={onMoveSkipped}
                style={styles.moveButton}
              />
            ) : null
          }
          bounces={false}
          contentContainerStyle={styles.listContent}
        />
        <FloatingFooter>
          <ActionUndoBar onUndo={onUndo} />
        </FloatingFooter>
      </Stack>
      <ActionBar>
        <ButtonRow>
          <Button
            label="Back to Today"
            variant={isFinished ? 'filled' : 'outlined'}
            size="large"
            onPress={onClose}
          />
          {!isFinished && <Button label="Continue day" size="large" onPress={onContinue} />}
        </ButtonRow>
      </ActionBar>
    </Screen>
  );
}
