import { useState, type ReactElement } from 'react';
import { Modal } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import StackHeader from '../../../components/StackHeader';
import { Screen, Text } from '../../../components/ui';
import { SPACING } from '../../../theme';
import type { RunModeData } from '../selectors';
import VisitList from './VisitList';

/** The list opens with this many rows above the current one. */
const LEADING_ROW_COUNT = 3;

interface VisitListModalProps {
  data: RunModeData;
  onSelectVisit: (visitId: string) => void;
  onClose: () => void;
}

/** Fills the screen, because a sheet's scroll view cannot hold a virtualised list. */
export default function VisitListModal({
  data: { rows, currentRow, progress },
  onSelectVisit,
  onClose,
}: VisitListModalProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [firstIndex] = useState(
    () => rows.findIndex(row => row === currentRow) - LEADING_ROW_COUNT,
  );
  return (
    <Modal
      aria-label="Today’s stops"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <Screen>
        <StackHeader
          title="Today’s stops"
          trailing={
            <Text variant="secondary" align="right">{`${progress.counts.scheduled} to go`}</Text>
          }
          onBack={onClose}
        />
        <VisitList
          rows={rows}
          currentVisitId={currentRow?.visit.id}
          initialScrollIndex={firstIndex > 0 ? firstIndex : undefined}
          contentContainerStyle={{
            paddingHorizontal: SPACING.page,
            paddingBottom: insets.bottom + SPACING.page,
          }}
          onPressVisit={onSelectVisit}
        />
      </Screen>
    </Modal>
  );
}
