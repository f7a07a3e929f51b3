import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { AccountStoreContext } from '../store/accountStore';
import { useSyncEngine } from '../sync/contexts';
import type { Timer } from '../sync/timing';

const COVERED_TAB_DELAY_MS = 300;

interface TabStoreProviderProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * A visited tab stays mounted, and a tap elsewhere must not pay for its selectors and renders. A
 * tab that is not selected gets no store notifications. One that a screen covers gets them after a
 * delay, so that it is current when a swipe back reveals it. Reads are always current.
 */
export default function TabStoreProvider({
  routeKey,
  children,
}: TabStoreProviderProps): ReactElement {
  const { store } = useSyncEngine();
  const isFocused = useIsFocused();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const tabStore = useMemo(
    () => ({ ...createStore(store.getState), getState: store.getState }),
    [store],
  );

  useLayoutEffect(() => {
    if (!isSelected) {
      return;
    }
    let delayTimer: Timer | undefined;
    const notifyTab = (): void => tabStore.setState(store.getState(), true);
    const notifyTabAfterDelay = (): void => {
      clearTimeout(delayTimer);
      delayTimer = setTimeout(notifyTab, COVERED_TAB_DELAY_MS);
    };

    notifyTab();
    const unsubscribe = store.subscribe(isFocused ? notifyTab : notifyTabAfterDelay);
    return () => {
      clearTimeout(delayTimer);
      unsubscribe();
    };
  }, [isFocused, isSelected, store, tabStore]);

  return <AccountStoreContext value={tabStore}>{children}</AccountStoreContext>;
}
