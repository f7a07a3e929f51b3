import { StyleSheet } from 'react-native';
import { SIZES, SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  header: { minHeight: 56, paddingHorizontal: 2 },
  headerAction: { width: SIZES.touchTarget },
  footer: { paddingTop: 4, paddingHorizontal: SPACING.controlGap },
  caption: { flex: 1 },
});
