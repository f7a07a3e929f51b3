import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTapGuard } from './ui';

interface DoubleTapGuardProps {
  /** Each new value starts the guard again. Null guards nothing. */
  revision?: number | null;
  children: ReactNode;
}

/** Shows `children` at once, but absorbs the second tap of a double tap that made them appear. */
export default function DoubleTapGuard({ revision, children }: DoubleTapGuardProps): ReactElement {
  const isGuarded = useTapGuard(revision);

  // With collapsable, each change of pointerEvents would reparent the native children.
  return (
    <View collapsable={false} style={[styles.container, isGuarded && styles.guarded]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  guarded: { pointerEvents: 'box-only' },
});
