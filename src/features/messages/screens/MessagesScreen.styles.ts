import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.page, paddingBottom: SPACING.page },
  // TabHeader already leaves a gap above the first heading.
  firstDay: { marginTop: -SPACING.gap },
  footer: { paddingTop: SPACING.gap },
});
