import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  body: { flex: 1 },
  // The bottom padding lets the last row scroll clear of the Undo bar.
  content: { paddingHorizontal: SPACING.page, paddingBottom: SIZES.button + 2 * SPACING.gap },
});
