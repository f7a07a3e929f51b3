import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionBar, Button, Icon, Stack, Text } from '../../../components/ui';
import { SPACING } from '../../../theme';

interface SubmitBarProps {
  isOnline: boolean;
  /** Receives the height that the bar covers above an open keyboard. */
  onHeightChange: (height: number) => void;
  onSubmit: () => unknown;
}

/** Rises with the keyboard, so that Submit is never covered. */
export default function SubmitBar({
  isOnline,
  onHeightChange,
  onSubmit,
}: SubmitBarProps): ReactElement {
  // The padding that clears the home indicator is not needed above a keyboard.
  const keyboardOverlap = Math.max(useSafeAreaInsets().bottom - SPACING.gap, 0);

  return (
    <KeyboardStickyView offset={{ opened: keyboardOverlap }}>
      <ActionBar
        onLayout={event => onHeightChange(event.nativeEvent.layout.height - keyboardOverlap)}
      >
        {!isOnline && (
          <Stack direction="row" justify="center" gap={SPACING.controlGap}>
            <Icon icon={CloudOff} size={16} color="onSurfaceVariant" />
            <Text variant="secondary" maxFontSizeMultiplier={1.4} style={styles.message}>
              No signal. This will send when you’re back online.
            </Text>
          </Stack>
        )}
        <Button label="Submit" size="large" onPress={onSubmit} />
      </ActionBar>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  message: { flexShrink: 1 },
});
