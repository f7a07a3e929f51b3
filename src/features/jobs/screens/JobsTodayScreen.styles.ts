import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  notice: { marginBottom: SPACING.gap },
  spaced: { marginTop: SPACING.gap },
});
