import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, SIZES, SPACING } from '../../theme';
import { SheetFooterContext } from './SheetFooter';
import TapGuardOverlay from './TapGuardOverlay';

interface SheetBodyProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/** Scrolls a sheet's content, and pins the content of its SheetFooter to the bottom. */
export default function SheetBody({ label, onClose, children }: SheetBodyProps): ReactElement {
  const styles = useStyles();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, SPACING.page);
  const [footer, setFooter] = useState<ReactNode>(null);
  // Starts at the height of one main button, so that the sheet does not resize as it opens.
  const [footerHeight, setFooterHeight] = useState(SPACING.gap + SIZES.mainButton + paddingBottom);

  return (
    <View style={styles.body}>
      <View
        role="dialog"
        aria-modal
        aria-label={label}
        onAccessibilityEscape={onClose}
        style={styles.body}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          {/* The sheet takes its height from this view, so its padding includes the footer. */}
          <View style={[styles.content, { paddingBottom: footer ? footerHeight : paddingBottom }]}>
            <SheetFooterContext value={setFooter}>{children}</SheetFooterContext>
          </View>
        </BottomSheetScrollView>
        {footer ? (
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.content, styles.footer, { paddingBottom }]}
          >
            {footer}
          </View>
        ) : null}
      </View>
      <TapGuardOverlay />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  body: { flex: 1 },
  content: { gap: SPACING.gap, paddingHorizontal: SPACING.page },
  footer: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    left: 0,
    paddingTop: SPACING.gap,
    backgroundColor: colors.surface,
  },
}));
