import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary, I18nProvider, PreferencesProvider } from './src/components';
import { RootNavigator, StartupGate } from './src/navigation';
import { createAppStore } from './src/redux';
import { ServicesContext } from './src/services';

export default function App({ services }) {
  const [store, setStore] = useState(() => createAppStore(services));

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <PreferencesProvider>
                <I18nProvider>
                  <ErrorBoundary>
                    <StartupGate onRetry={() => setStore(createAppStore(services))}>
                      <RootNavigator />
                    </StartupGate>
                  </ErrorBoundary>
                </I18nProvider>
              </PreferencesProvider>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
