import { useLayoutEffect, useMemo, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { useNavigationState } from '@react-navigation/native';
import { AccountStoreContext } from '../store/accountStore';
import { useSyncEngine } from '../sync/contexts';

interface TabStoreProviderProps {
  routeKey: string;
  children: ReactNode;
}

/**
 * A visited tab stays mounted. This holds back store notifications while it is not selected, so
 * that a tap elsewhere does not pay for its selectors and renders. Reads are always current.
 */
export default function TabStoreProvider({
  routeKey,
  children,
}: TabStoreProviderProps): ReactElement {
  const { store } = useSyncEngine();
  const isSelected = useNavigationState(({ routes, index }) => routes[index]?.key === routeKey);
  const tabStore = useMemo(
    () => ({ ...createStore(store.getState), getState: store.getState }),
    [store],
  );

  useLayoutEffect(() => {
    if (isSelected) {
      tabStore.setState(store.getState(), true);
      return store.subscribe(state => tabStore.setState(state, true));
    }
  }, [isSelected, store, tabStore]);

  return <AccountStoreContext value={tabStore}>{children}</AccountStoreContext>;
}
