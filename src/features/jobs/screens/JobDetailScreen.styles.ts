import { StyleSheet } from 'react-native';
import { SPACING } from '../../../theme';

export const styles = StyleSheet.create({
  content: { paddingTop: 2, paddingHorizontal: SPACING.page },
});
