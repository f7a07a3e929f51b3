import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapGuard } from './useTapGuard';

/** Covers its parent just after mounting, to absorb the second tap of a double tap. */
export default function TapGuardOverlay(): ReactElement | null {
  return useTapGuard() ? <View collapsable={false} style={StyleSheet.absoluteFill} /> : null;
}
