import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { ActionBar, Button, Stack } from '../../../components/ui';
import type { Visit } from '../../../domain/documents';
import { isVisitUncharged } from '../../../domain/visitPrice';
import { useMoneyFormatter } from '../../../hooks/useMoneyFormatter';
import { useAccountState } from '../../../store/accountStore';
import { selectVisitPricePence } from '../../../store/scheduleSelectors';
import { SPACING } from '../../../theme';
import type { VisitSheetKind } from '../runState';
import type { VisitRowData } from '../visitRows';

const SHEET_BUTTONS = {
  skip: { label: 'Skip', icon: SkipForward },
  move: { label: 'Move', icon: CalendarDays },
  payment: { label: 'Take payment', icon: Wallet },
};

const SHEETS_BY_STATUS: Record<Visit['status'], (keyof typeof SHEET_BUTTONS)[]> = {
  scheduled: ['skip', 'move', 'payment'],
  skipped: ['move', 'payment'],
  done: ['payment'],
  moved: ['payment'],
};

/** On a narrower window, three buttons fit in a row only without their icons. */
const MIN_WIDTH_FOR_ICONS = 390;

export interface VisitActionHandlers {
  onOpenSheet: (kind: VisitSheetKind, visit: Visit) => void;
  onComplete: (visit: Visit) => unknown;
  onCompleteWithCash: (visit: Visit) => unknown;
  /** Leaves a done or moved visit. */
  onContinue: () => void;
}

interface VisitActionBarProps extends VisitActionHandlers {
  row: VisitRowData;
  isDayFinished: boolean;
}

export default function VisitActionBar({
  row: { visit, customer },
  isDayFinished,
  onOpenSheet,
  onComplete,
  onCompleteWithCash,
  onContinue,
}: VisitActionBarProps): ReactElement {
  const formatMoney = useMoneyFormatter();
  const pricePence = useAccountState(state => selectVisitPricePence(state, visit));
  const { width, fontScale } = useWindowDimensions();
  const hasIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;

  return (
    <ActionBar>
      <Stack direction="row" align="stretch" gap={SPACING.controlGap} isWrapping>
        {SHEETS_BY_STATUS[visit.status].map(kind => (
          <Button
            key={kind}
            label={SHEET_BUTTONS[kind].label}
            icon={hasIcons ? SHEET_BUTTONS[kind].icon : undefined}
            variant="outlined"
            isDisabled={kind === 'payment' && !customer}
            onPress={() => onOpenSheet(kind, visit)}
            style={styles.button}
          />
        ))}
      </Stack>
      {isVisitUncharged(visit) ? (
        <Stack direction="row" align="stretch" gap={SPACING.controlGap}>
          {pricePence > 0 && (
            <Button
              label={`Done + ${formatMoney(pricePence)} cash`}
              variant="success"
              size="large"
              isDisabled={!customer}
              onPress={() => onCompleteWithCash(visit)}
              style={[styles.button, styles.cashButton]}
            />
          )}
          <Button
            label="Done"
            icon={Check}
            size="large"
            isDisabled={!customer}
            onPress={() => onComplete(visit)}
            style={[styles.button, styles.doneButton]}
          />
        </Stack>
      ) : (
        <Button
          label={isDayFinished ? 'See summary' : 'Continue day'}
          variant="tinted"
          size="large"
          onPress={onContinue}
        />
      )}
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingHorizontal: 10 },
  cashButton: { flexShrink: 1, minWidth: '42%' },
  doneButton: { minWidth: '42%' },
});
