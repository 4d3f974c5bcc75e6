import {useEffect, useState} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {AppShell} from './components/App/AppShell';
import {ErrorBoundary} from './components/App/ErrorBoundary';
import {AppReactContext} from './components/Hooks/useAppContext';
import {createAppContext, startApp} from './lib/Services/appService';
import type {Services} from './lib/Services/services';

interface Props {
  services: Services;
}

export function App({services}: Props) {
  const [context] = useState(() => createAppContext(services));
  useEffect(() => startApp(context), [context]);

  return (
    <AppReactContext value={context}>
      <GestureHandlerRootView>
        <SafeAreaProvider>
          <ErrorBoundary>
            <AppShell />
          </ErrorBoundary>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </AppReactContext>
  );
}
