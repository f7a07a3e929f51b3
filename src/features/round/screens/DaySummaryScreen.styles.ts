import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // The end of the list scrolls clear of the undo bar.
  listContent: { paddingBottom: SIZES.button + 20 },
  moveButton: { marginTop: SPACING.controlGap, marginHorizontal: SPACING.page },
});
