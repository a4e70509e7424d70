// The entry point for Apple's simulator, where Screen Time does not work. State is kept in memory.
import { AppRegistry } from 'react-native';
import { name } from '../app.json';
import { NativePreview } from './NativePreview';
import { Simulator } from './simulator/Simulator';
import { createSimulatorState } from './simulator/simulatorState';

const simulator = new Simulator(createSimulatorState(), null);
simulator.startClock();

function Root() {
  return <NativePreview simulator={simulator} />;
}

AppRegistry.registerComponent(name, () => Root);
