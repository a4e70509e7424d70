import { useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { Provider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ServicesContext, useServices } from './context/ServicesContext';
import { ThemeProvider } from './context/ThemeContext';
import { useAppLifecycle } from './hooks/useAppLifecycle';
import { RootNavigator } from './navigation/RootNavigator';
import { useAppSelector } from './redux/hooks';
import { selectLoadStatus } from './redux/slices/sessionSlice';
import { createStore } from './redux/store';
import { RecoveryScreen } from './screens/Recovery/RecoveryScreen';
import { RenderErrorScreen } from './screens/RenderError/RenderErrorScreen';
import type { Services } from './services/Services';

/** Renders nothing while loading, which leaves the launch screen's background visible. */
function RootScreen() {
  const { api } = useServices();
  const loadStatus = useAppSelector(selectLoadStatus);
  useAppLifecycle();

  return (
    <ErrorBoundary
      fallback={RenderErrorScreen}
      onError={error => api.reportCrash(error)}
    >
      {loadStatus === 'ready' && <RootNavigator />}
      {loadStatus === 'unreadable' && <RecoveryScreen />}
    </ErrorBoundary>
  );
}

/** The entry point supplies `services` and a safe-area provider. */
export function App({ services }: { services: Services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <Provider store={store}>
        <ThemeProvider>
          <GestureHandlerRootView>
            <RootScreen />
          </GestureHandlerRootView>
        </ThemeProvider>
      </Provider>
    </ServicesContext>
  );
}
