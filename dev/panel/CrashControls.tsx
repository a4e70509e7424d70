import Bug from 'lucide-react-native/icons/bug';
import Zap from 'lucide-react-native/icons/zap';
import { useSimulator } from '../simulator/SimulatorContext';
import { ControlGroup, PanelButton } from './controls';

/** Throws from a timer, outside React's event handling. */
function throwUncaughtError(): void {
  setTimeout(() => {
    throw new Error('Simulated uncaught error');
  }, 0);
}

export function CrashControls() {
  const simulator = useSimulator();
  return (
    <ControlGroup
      title="Trigger a crash"
      hint="The app sends each error once per launch."
    >
      <PanelButton
        label="Uncaught error"
        Icon={Zap}
        testID="panel-uncaught-error"
        onPress={throwUncaughtError}
      />
      <PanelButton
        label="Render error"
        Icon={Bug}
        testID="panel-render-error"
        onPress={() => simulator.renderErrorRequests.emit()}
      />
    </ControlGroup>
  );
}
