import { memo, useSyncExternalStore } from 'react';
import { App } from '../../src/App';
import { useSimulator } from '../simulator/SimulatorContext';
import { RenderFaultProvider } from './RenderFaultProvider';

/** Memoized, so that only a cold launch renders `<App>` again. */
export const AppHost = memo(function AppHostContent() {
  const simulator = useSimulator();
  const { id, services } = useSyncExternalStore(
    simulator.changes.subscribe,
    () => simulator.appProcess,
  );
  return (
    <RenderFaultProvider>
      <App key={id} services={services} />
    </RenderFaultProvider>
  );
});
