import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Longer than the gap in a double tap, and shorter than it takes to read a new address. */
export const GUARD_DURATION_MS = 500;

interface DoubleTapGuardProps {
  /** Each new value starts the guard again. Null guards nothing. */
  revision?: number | null;
  children: ReactNode;
}

/** Shows `children` at once, but absorbs the second tap of a double tap that made them appear. */
export default function DoubleTapGuard({
  revision = 0,
  children,
}: DoubleTapGuardProps): ReactElement {
  const [enabledRevision, setEnabledRevision] = useState<number | null>(null);
  const isGuarded = revision !== null && revision !== enabledRevision;

  useEffect(() => {
    const timer = setTimeout(() => setEnabledRevision(revision), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revision]);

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
