import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import {
  DefaultTheme,
  NavigationContainer,
  type InitialState,
  type Theme as NavigationTheme,
} from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { StyleSheet, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import FatalErrorView from './components/FatalErrorView';
import { ToastHost } from './components/ui';
import type { Services } from './services/services';
import { ServicesContext } from './services/ServicesContext';
import type { SessionManager } from './sync/session/SessionManager';
import SessionProvider from './sync/session/SessionProvider';
import { DARK_THEME, LIGHT_THEME, ThemeContext, type Theme } from './theme';

interface AppProvidersProps {
  services: Services;
  sessionManager: SessionManager;
  initialNavigationState?: InitialState;
  children: ReactNode;
}

function buildNavigationTheme({ colorScheme, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

function renderFatalError({ resetErrorBoundary }: FallbackProps): ReactElement {
  return <FatalErrorView onRetry={resetErrorBoundary} />;
}

export default function AppProviders({
  services,
  sessionManager,
  initialNavigationState,
  children,
}: AppProvidersProps): ReactElement {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;

  // Sheets render inside BottomSheetModalProvider, so every context that they use is above it.
  return (
    <GestureHandlerRootView style={[styles.root, { backgroundColor: theme.colors.background }]}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ThemeContext value={theme}>
            <ServicesContext value={services}>
              <ErrorBoundary fallbackRender={renderFatalError}>
                <SessionProvider sessionManager={sessionManager}>
                  <NavigationContainer
                    theme={buildNavigationTheme(theme)}
                    initialState={initialNavigationState}
                  >
                    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
                  </NavigationContainer>
                </SessionProvider>
              </ErrorBoundary>
              <ToastHost />
            </ServicesContext>
          </ThemeContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
