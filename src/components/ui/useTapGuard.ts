import { useEffect, useState } from 'react';

/** Longer than the gap in a double tap, and shorter than it takes to read a new address. */
export const GUARD_DURATION_MS = 500;

/** True for GUARD_DURATION_MS after mounting and after each new `revision`, unless it is null. */
export function useTapGuard(revision: number | null = 0): boolean {
  const [enabledRevision, setEnabledRevision] = useState<number | null>(null);

  useEffect(() => {
    const timer = setTimeout(() => setEnabledRevision(revision), GUARD_DURATION_MS);
    return () => clearTimeout(timer);
  }, [revision]);

  return revision !== null && revision !== enabledRevision;
}
