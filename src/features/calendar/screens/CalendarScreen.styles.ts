import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // The bottom padding lets the last row scroll clear of the undo bar.
  content: { paddingHorizontal: SPACING.page, paddingBottom: SIZES.button + 2 * SPACING.gap },
});
