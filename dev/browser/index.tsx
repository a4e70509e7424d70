import { AppRegistry } from 'react-native';
import { name } from '../../app.json';
import { Simulator } from '../simulator/Simulator';
import { SimulatorContext } from '../simulator/SimulatorContext';
import { BrowserPreview } from './BrowserPreview';
import { createScriptingApi } from './createScriptingApi';
import { loadState, persistState } from './persistence';

/** Set by `/config.js`, because the stand-in's port changes with each start. */
declare const standInUrl: string;

const simulator = new Simulator(loadState(), standInUrl);
persistState(simulator);
simulator.startClock();
Object.assign(globalThis, {
  simulator: createScriptingApi(simulator, standInUrl),
});

// The browser's equivalent of `installCrashHandlers`, which needs ErrorUtils and Hermes.
window.addEventListener('error', event =>
  simulator.appProcess.services.api.reportCrash(event.error),
);
window.addEventListener('unhandledrejection', event =>
  simulator.appProcess.services.api.reportCrash(event.reason),
);

function Root() {
  return (
    <SimulatorContext value={simulator}>
      <BrowserPreview />
    </SimulatorContext>
  );
}

AppRegistry.registerComponent(name, () => Root);
AppRegistry.runApplication(name, { rootTag: document.getElementById('root') });
