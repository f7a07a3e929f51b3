import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles, RADII, SPACING } from '../../theme';
import TapGuardOverlay from './TapGuardOverlay';

interface DialogProps {
  /** Read by screen readers. */
  label: string;
  /** Called by Android's Back button. Must unmount the dialog. */
  onClose: () => void;
  children: ReactNode;
}

/** A centred modal panel that is open while it is mounted. */
export default function Dialog({ label, onClose, children }: DialogProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      aria-label={label}
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[
          styles.container,
          { paddingTop: insets.top, paddingBottom: insets.bottom },
        ]}
      >
        <View style={styles.panel}>
          {children}
          <TapGuardOverlay />
        </View>
      </ScrollView>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  backdrop: { backgroundColor: colors.scrim },
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: 24 },
  panel: {
    gap: SPACING.page,
    width: '100%',
    maxWidth: 400,
    marginVertical: SPACING.page,
    padding: 20,
    borderRadius: RADII.sheet,
    backgroundColor: colors.surface,
  },
}));
