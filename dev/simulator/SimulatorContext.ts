import { createContext, useContext, useSyncExternalStore } from 'react';
import type { Simulator } from './Simulator';
import type { SimulatorState } from './simulatorState';

export const SimulatorContext = createContext<Simulator | null>(null);

export function useSimulator(): Simulator {
  const simulator = useContext(SimulatorContext);
  if (simulator === null) {
    throw new Error('useSimulator requires a SimulatorContext ancestor');
  }
  return simulator;
}

/** `selectValue` must return a primitive or a part of the state, never a new object. */
export function useSimulatorState<Value>(
  selectValue: (state: SimulatorState) => Value,
): Value {
  const simulator = useSimulator();
  return useSyncExternalStore(simulator.changes.subscribe, () =>
    selectValue(simulator.state),
  );
}
