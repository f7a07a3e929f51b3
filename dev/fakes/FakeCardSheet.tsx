import Nfc from 'lucide-react-native/icons/nfc';
import type { ReactElement } from 'react';
import { Modal, ScrollView, StyleSheet, useColorScheme } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { Button, ButtonRow, IconCircle, Stack, Text } from '../../src/components/ui';
import { formatAmountInput } from '../../src/domain/money';
import { DARK_THEME, LIGHT_THEME, RADII, SPACING, ThemeContext } from '../../src/theme';
import type { FakePaymentGateway } from './FakePaymentGateway';

/**
 * The vendor's payment sheet. An entry point renders it beside App, outside the app's providers.
 * The app's bottom sheets are plain views, so this native modal appears above them on iOS too.
 */
export default function FakeCardSheet({
  gateway,
}: {
  gateway: FakePaymentGateway;
}): ReactElement | null {
  const { pendingCharge } = useStore(gateway.store);
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  if (!pendingCharge) {
    return null;
  }
  return (
    <Modal
      aria-label="Test card reader"
      animationType="fade"
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={() => gateway.cancelCharge()}
    >
      <ThemeContext value={theme}>
        <SafeAreaProvider style={{ backgroundColor: theme.colors.scrim }}>
          <ScrollView contentContainerStyle={styles.container}>
            <SafeAreaView
              edges={{ bottom: 'maximum' }}
              style={[styles.sheet, { backgroundColor: theme.colors.surface }]}
            >
              <Stack align="center" gap={SPACING.controlGap} style={styles.summary}>
                <IconCircle icon={Nfc} variant="primary" size={72} />
                <Text variant="heading" role="heading">
                  Test card reader
                </Text>
                <Text variant="amount">{formatAmountInput(pendingCharge.amountPence)}</Text>
                <Text variant="secondary" align="center">
                  No money moves. Choose what the bank says.
                </Text>
              </Stack>
              <Button label="Approve" size="large" onPress={() => gateway.approveCharge()} />
              <ButtonRow>
                <Button label="Decline" variant="danger" onPress={() => gateway.declineCharge()} />
                <Button label="Cancel" variant="outlined" onPress={() => gateway.cancelCharge()} />
              </ButtonRow>
            </SafeAreaView>
          </ScrollView>
        </SafeAreaProvider>
      </ThemeContext>
    </Modal>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'flex-end' },
  sheet: {
    gap: SPACING.controlGap,
    width: '100%',
    maxWidth: 440,
    padding: SPACING.page,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
  },
  summary: { paddingVertical: SPACING.gap },
});
