import { DefaultTheme, NavigationContainer, type Theme as NavigationTheme } from '@react-navigation/native';
import { useMemo, type PropsWithChildren } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { useAppTheme } from '../hooks/root/useAppTheme';
import { useLanguageSetting } from '../hooks/root/useLanguageSetting';
import { useToastLifetime } from '../hooks/root/useToastLifetime';
import { ServicesContext, useServices } from '../hooks/useServices';
import { i18n } from '../i18n/i18n';
import type { AppStore } from '../redux/createStore';
import type { Services } from '../services/Services';
import type { Theme } from '../theme/theme';
import { ThemeContext } from '../theme/ThemeContext';
import { ErrorBoundary } from './ErrorBoundary';
import { FullScreenError } from './FullScreenError';
import { OverlayHost } from './overlay/OverlayHost';
import { PrivacyBoundary } from './privacy/PrivacyBoundary';

/** Provides everything that screens and overlays depend on. An app-wide context belongs above the `OverlayHost`. */
export function AppProviders({
  store,
  services,
  children,
}: PropsWithChildren<{ store: AppStore; services: Services }>) {
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <I18nextProvider i18n={i18n}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <ThemedRoot>{children}</ThemedRoot>
          </SafeAreaProvider>
        </I18nextProvider>
      </StoreProvider>
    </ServicesContext>
  );
}

function ThemedRoot({ children }: PropsWithChildren) {
  useToastLifetime();
  const { crashReporter } = useServices();
  const language = useLanguageSetting();
  const theme = useAppTheme(language);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const { colors, direction, isDark } = theme;
  return (
    <ThemeContext value={theme}>
      <GestureHandlerRootView style={[styles.root, { direction, backgroundColor: colors.background }]}>
        <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
        <ErrorBoundary
          onError={error => crashReporter.reportError(error)}
          renderFallback={retry => <FullScreenError reason="renderFailed" onRetry={retry} />}
        >
          <NavigationContainer direction={direction} theme={navigationTheme}>
            <PrivacyBoundary>
              <OverlayHost>{children}</OverlayHost>
            </PrivacyBoundary>
          </NavigationContainer>
        </ErrorBoundary>
      </GestureHandlerRootView>
    </ThemeContext>
  );
}

function createNavigationTheme({ colors, isDark }: Theme): NavigationTheme {
  return { ...DefaultTheme, dark: isDark, colors: { ...DefaultTheme.colors, background: colors.background } };
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
