import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import FatalErrorView from '../components/FatalErrorView';
import { SignInScreen } from '../features/auth';
import { CompleteJobScreen, JobDetailScreen, PhotoViewerScreen } from '../features/jobs';
import { MessageDetailScreen } from '../features/messages';
import { PaymentHistoryScreen } from '../features/payments';
import { DaySummaryScreen, RunModeScreen } from '../features/round';
import { useSessionManager } from '../sync/contexts';
import type { StackRoutes } from './routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export default function RootNavigator(): ReactElement | null {
  const sessionManager = useSessionManager();
  const session = useStore(sessionManager.store, state => state.session);

  if (session.status === 'loading') {
    return null;
  }
  if (session.status === 'storageFailed') {
    return <FatalErrorView onRetry={() => sessionManager.restoreSession()} />;
  }

  const role = session.status === 'signedIn' ? session.engine.store.getState().profile.role : null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {role ? (
        <Stack.Screen name="Tabs" component={TabNavigator} />
      ) : (
        <Stack.Screen name="SignIn" component={SignInScreen} />
      )}
      {role === 'dispatched' && (
        <Stack.Group>
          <Stack.Screen name="JobDetail" component={JobDetailScreen} />
          <Stack.Screen name="CompleteJob" component={CompleteJobScreen} />
          <Stack.Screen
            name="PhotoViewer"
            component={PhotoViewerScreen}
            options={{ animation: 'fade', gestureEnabled: false }}
          />
        </Stack.Group>
      )}
      {role === 'round' && (
        <Stack.Group>
          <Stack.Screen
            name="RunMode"
            component={RunModeScreen}
            options={{ animation: 'slide_from_bottom' }}
          />
          <Stack.Screen
            name="DaySummary"
            component={DaySummaryScreen}
            options={{ animation: 'fade' }}
          />
          <Stack.Screen name="PaymentHistory" component={PaymentHistoryScreen} />
          <Stack.Screen name="MessageDetail" component={MessageDetailScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
