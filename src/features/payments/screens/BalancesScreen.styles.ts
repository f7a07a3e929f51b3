import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  list: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  header: { gap: SPACING.gap, paddingBottom: SPACING.gap },
});
