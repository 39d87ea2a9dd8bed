import { NavigationContainer } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ToastHost } from '@components/organisms/ToastHost';
import { AdaptersContext } from '@context/AdaptersContext';
import { ConfigContext } from '@context/ConfigContext';
import { RuntimeContext } from '@context/RuntimeContext';
import { useTheme } from '@context/ThemeContext';
import { PreferredThemeProvider } from '@context/PreferredThemeProvider';
import { createI18n } from '@i18n/createI18n';
import { RootStack } from '@navigation/RootStack';
import { ErrorBoundary } from '@screens/ErrorBoundary';

import { createRuntime } from './createRuntime';

function Navigation() {
  return (
    <NavigationContainer theme={useTheme().navigation}>
      <RootStack />
    </NavigationContainer>
  );
}

/**
 * The root component. Each entry point passes in its own device adapters and configuration.
 *
 * @param {object} props
 * @param {ReturnType<typeof import('@adapters/createNativeAdapters').createNativeAdapters>} props.adapters
 * @param {{ apiUrl: string, appVersion: string, resolveServerUrl: (origin: string) => string }} props.config
 */
export function App({ adapters, config }) {
  const [runtime] = useState(() => createRuntime({ adapters, config }));
  const [i18n] = useState(() => createI18n(adapters.getLanguageTag()));

  useEffect(() => {
    runtime.start();
    return () => {
      runtime.stop();
    };
  }, [runtime]);

  return (
    <AdaptersContext value={adapters}>
      <RuntimeContext value={runtime}>
        <I18nextProvider i18n={i18n}>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <PreferredThemeProvider>
                <StatusBar style="light" />
                {/* The runtime is outside the boundary, so uploads continue after a crash. */}
                <ErrorBoundary>
                  <ConfigContext value={config}>
                    <Navigation />
                  </ConfigContext>
                </ErrorBoundary>
                <ToastHost />
              </PreferredThemeProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </I18nextProvider>
      </RuntimeContext>
    </AdaptersContext>
  );
}
