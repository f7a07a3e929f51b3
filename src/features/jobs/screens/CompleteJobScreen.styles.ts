import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  content: {
    paddingTop: 2,
    paddingHorizontal: SPACING.page,
    // Lets the photo buttons scroll clear of the Undo bar.
    paddingBottom: SIZES.button + SPACING.gap * 2,
  },
});
