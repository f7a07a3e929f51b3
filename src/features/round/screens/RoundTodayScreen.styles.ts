import { StyleSheet } from 'react-native';
import { FLOATING_SHADOW, SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  // The last row scrolls clear of the floating button.
  listContent: { paddingHorizontal: SPACING.page, paddingBottom: SIZES.mainButton + 20 },
  listHeader: { gap: SPACING.gap },
  listHeaderAboveCard: { paddingBottom: SPACING.gap },
  floatingButton: { boxShadow: FLOATING_SHADOW },
});
