import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { ErrorBoundary } from './components/common/ErrorBoundary';
import { ServicesContext } from './hooks/useServices';
import { RootNavigator } from './navigation/RootNavigator';
import { createStore } from './store/createStore';
import { watchDevice } from './store/deviceSlice';
import { watchAuthState } from './store/sessionLifecycle';
import { FONT_FILES } from './theme/fontFiles';

export function App({ services }) {
  const [store] = useState(() => createStore(services));
  const [areFontsLoaded, fontError] = useFonts(FONT_FILES);

  useEffect(() => store.dispatch(watchDevice()), [store]);
  useEffect(() => store.dispatch(watchAuthState()), [store]);

  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <KeyboardProvider>
              <StatusBar style="auto" />
              <ErrorBoundary onError={hideSplashScreen}>
                {(areFontsLoaded || fontError) && (
                  <RootNavigator onFirstScreen={hideSplashScreen} />
                )}
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </StoreProvider>
    </ServicesContext>
  );
}
