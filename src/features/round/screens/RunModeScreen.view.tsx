import { useEffect, useRef, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import QueryPlaceholder from '../../../components/QueryPlaceholder';
import {
  Button,
  EmptyState,
  FloatingFooter,
  Screen,
  Stack,
  useAnnouncement,
} from '../../../components/ui';
import VanIllustration from '../../../components/VanIllustration';
import type { Visit } from '../../../domain/documents';
import { SPACING } from '../../../theme';
import { getVisitName } from '../../../utils/customers';
import { ActionUndoBar } from '../../undo';
import ContactButtons from '../components/ContactButtons';
import RemovedVisitNotice from '../components/RemovedVisitNotice';
import RouteMap from '../components/RouteMap';
import RunHeader, { RUN_HEADER_HEIGHT } from '../components/RunHeader';
import RunProgress from '../components/RunProgress';
import SlideTransition from '../components/SlideTransition';
import VisitActionBar, { type VisitActionHandlers } from '../components/VisitActionBar';
import VisitHeadline from '../components/VisitHeadline';
import VisitNotices from '../components/VisitNotices';
import VisitPager from '../components/VisitPager';
import type { RunModeData } from '../selectors';
import type { VisitRowData } from '../visitRows';
import { PANEL_OVERLAP, useStyles } from './RunModeScreen.styles';

interface RunModeViewProps extends VisitActionHandlers {
  data: RunModeData;
  removedVisit: Visit | null;
  onUndo: (visitId: string) => void;
  onSelectVisit: (visitId: string) => void;
  onOpenVisitList: () => void;
  onOpenMessage: (messageId: string) => void;
  onOpenSettings: () => void;
  onRetry: () => unknown;
  onClose: () => void;
}

function PlaceholderView({
  data,
  onOpenVisitList,
  onRetry,
  onClose,
}: RunModeViewProps): ReactElement {
  const styles = useStyles();
  return (
    <Screen>
      <RunHeader positionLabel={null} onOpenVisitList={onOpenVisitList} onClose={onClose} />
      <ScrollView contentContainerStyle={styles.placeholder}>
        {data.queryStatus === 'loaded' ? (
          <EmptyState
            picture={<VanIllustration />}
            title="Nothing on the round today."
            message="The office has cleared your day."
          >
            <Button label="Back to Today" variant="tinted" onPress={onClose} />
          </EmptyState>
        ) : (
          <QueryPlaceholder status={data.queryStatus} subject="today’s round" onRetry={onRetry} />
        )}
      </ScrollView>
    </Screen>
  );
}

function VisitView({ row, ...props }: RunModeViewProps & { row: VisitRowData }): ReactElement {
  const { data, removedVisit, onSelectVisit, onOpenSheet } = props;
  const { visit, customer, visitNumber } = row;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollViewRef = useRef<ScrollView>(null);
  const positionLabel = `Stop ${visitNumber} of ${data.rows.length}`;
  useAnnouncement(`${positionLabel}, ${getVisitName(customer)}`);

  useEffect(() => {
    scrollViewRef.current?.scrollTo({ y: 0, animated: false });
  }, [visit.id]);

  return (
    <Screen statusBarBackground="none">
      <View style={[styles.mapArea, { paddingTop: insets.top }]}>
        <RouteMap
          rows={data.rows}
          currentRow={row}
          padding={{ top: insets.top + RUN_HEADER_HEIGHT, bottom: PANEL_OVERLAP }}
          onSelectVisit={onSelectVisit}
        />
        <RunHeader
          positionLabel={positionLabel}
          onOpenVisitList={props.onOpenVisitList}
          onClose={props.onClose}
        />
      </View>
      <View style={styles.panel}>
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={false}
          contentContainerStyle={styles.panelContent}
        >
          <RunProgress data={data} />
          {removedVisit && <RemovedVisitNotice visit={removedVisit} />}
          <SlideTransition pageKey={visit.id} pageNumber={visitNumber}>
            <Stack gap={SPACING.gap}>
              <VisitHeadline row={row} onChangePrice={() => onOpenSheet('price', visit)} />
              <Stack gap={SPACING.controlGap}>
                <VisitNotices
                  row={row}
                  messages={data.messages}
                  onOpenMessage={props.onOpenMessage}
                  onOpenSettings={props.onOpenSettings}
                />
                {customer && <ContactButtons customer={customer} />}
              </Stack>
            </Stack>
          </SlideTransition>
          <VisitPager
            previousRow={data.previousRow}
            nextRow={data.nextRow}
            onSelectVisit={onSelectVisit}
          />
        </ScrollView>
        <FloatingFooter>
          <ActionUndoBar onUndo={props.onUndo} />
        </FloatingFooter>
      </View>
      {/* The key cancels a press that began on the previous visit and is released on this one. */}
      <VisitActionBar
        key={visit.id}
        row={row}
        isDayFinished={data.progress.counts.scheduled === 0}
        onOpenSheet={onOpenSheet}
        onComplete={props.onComplete}
        onCompleteWithCash={props.onCompleteWithCash}
        onContinue={props.onContinue}
      />
    </Screen>
  );
}

export default function RunModeView(props: RunModeViewProps): ReactElement {
  const { currentRow, queryStatus } = props.data;
  return currentRow && queryStatus === 'loaded' ? (
    <VisitView {...props} row={currentRow} />
  ) : (
    <PlaceholderView {...props} />
  );
}
