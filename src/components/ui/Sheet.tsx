import { BottomSheetModal } from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { createContext, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SPACING, TRANSITION_MS } from '../../theme';
import IconButton from './IconButton';
import SheetBody from './SheetBody';
import { SheetBackdrop, SheetBackground, SheetHandle } from './SheetParts';
import Stack from './Stack';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

export const IsInSheetContext = createContext(false);

const ANIMATION_CONFIG = { duration: TRANSITION_MS };

interface SheetProps {
  title: string;
  subtitle?: string;
  /** Must unmount the sheet. */
  onClose: () => void;
  /** Rendered through a portal one frame late, so a child must hold any text field's state. */
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. Unmounting it animates it closed. */
export default function Sheet({ title, subtitle, onClose, children }: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  useAnnouncement(title);

  useEffect(() => {
    modalRef.current?.present();
    return () => Keyboard.dismiss();
  }, []);

  useEffect(() => {
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  /** The library also reports the dismissal of an unmounted sheet, when another may be open. */
  function handleDismiss(): void {
    if (modalRef.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      backgroundStyle={styles.background}
      handleComponent={SheetHandle}
      keyboardBlurBehavior="restore"
      topInset={insets.top + SPACING.controlGap}
      onDismiss={handleDismiss}
    >
      <SheetBody label={title} onClose={onClose}>
        <Stack direction="row" align="flex-start" gap={SPACING.gap}>
          <Stack gap={2} isFlexible style={styles.titles}>
            <Text variant="heading" role="heading">
              {title}
            </Text>
            {subtitle ? <Text variant="secondary">{subtitle}</Text> : null}
          </Stack>
          <IconButton
            icon={X}
            label="Close"
            variant="neutral"
            shape="circle"
            onPress={onClose}
            style={styles.closeButton}
          />
        </Stack>
        <IsInSheetContext value>{children}</IsInSheetContext>
      </SheetBody>
    </BottomSheetModal>
  );
}

const useStyles = createThemedStyles(colors => ({
  background: {
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
  titles: { alignSelf: 'center' },
  // The border draws a smaller circle inside the full touch target.
  closeButton: { marginRight: -5, borderWidth: 5, borderColor: colors.surface },
}));
