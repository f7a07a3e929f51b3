import { useEffect, useMemo, type ReactElement } from 'react';
import AppProviders from './AppProviders';
import RootNavigator from './navigation/RootNavigator';
import type { Services } from './services/services';
import { SessionManager } from './sync/session/SessionManager';

export default function App({ services }: { services: Services }): ReactElement {
  const sessionManager = useMemo(() => new SessionManager(services), [services]);

  useEffect(() => {
    sessionManager.restoreSession();
    return () => {
      sessionManager.close();
    };
  }, [sessionManager]);

  return (
    <AppProviders services={services} sessionManager={sessionManager}>
      <RootNavigator />
    </AppProviders>
  );
}
