import { memo, useSyncExternalStore } from 'react';
import { App } from '../../src/App';
import { useSimulator } from '../simulator/SimulatorContext';

/** Memoized, so that only a cold launch renders `<App>` again. */
export const AppHost = memo(function AppHostContent() {
  const simulator = useSimulator();
  const { id, services } = useSyncExternalStore(
    simulator.changes.subscribe,
    () => simulator.appProcess,
  );
  return <App key={id} services={services} />;
});
