import { NavigationRouteContext } from '@react-navigation/native';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useSimulator } from '../simulator/SimulatorContext';

// `params` is not enumerable, so React's development logging of props does not read it.
const FAILING_ROUTE = Object.defineProperty(
  { key: 'fault', name: 'Fault' },
  'params',
  {
    get() {
      throw new Error('Simulated render error');
    },
  },
);

/**
 * Fails one render of the app's root navigator, which reads the params of its parent route.
 * The safe-area contexts cannot carry the fault, because the app's error screen reads them too.
 */
export function RenderFaultProvider({ children }: PropsWithChildren) {
  const { renderErrorRequests } = useSimulator();
  const [isFailing, setIsFailing] = useState(false);

  useEffect(
    () => renderErrorRequests.subscribe(() => setIsFailing(true)),
    [renderErrorRequests],
  );
  // Cleared after the failed render, so that "Try again" succeeds.
  useEffect(() => setIsFailing(false), [isFailing]);

  return (
    <NavigationRouteContext value={isFailing ? FAILING_ROUTE : undefined}>
      {children}
    </NavigationRouteContext>
  );
}
