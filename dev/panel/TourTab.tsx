import dayjs from 'dayjs';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Power from 'lucide-react-native/icons/power';
import Sunrise from 'lucide-react-native/icons/sunrise';
import type { ComponentProps } from 'react';
import { StyleSheet, View } from 'react-native';
import { getNextMidnight } from '../../src/domain/calendar';
import type { Simulator } from '../simulator/Simulator';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { selectIsUnderLimit } from '../simulator/simulatorState';
import { ControlGroup, PanelButton } from './controls';
import { PanelText } from './PanelText';
import { usePanelPalette } from './usePanelPalette';

const USAGE_STEPS_MIN = [1, 5, 15];

/** Adds a minute at a time, because midnight on the way starts the count again. */
function addUsageUpToLimit(simulator: Simulator): void {
  while (selectIsUnderLimit(simulator.state)) {
    simulator.phone.addUsage(1);
  }
}

/** Advances to the next time that is `leadMin` before a midnight. */
function advanceToMidnight({ phone }: Simulator, leadMin: number): void {
  const shiftedNow = dayjs(phone.state.nowMs).add(leadMin, 'minute');
  phone.advanceClock(
    getNextMidnight(shiftedNow).diff(shiftedNow, 'minute', true),
  );
}

function Step({
  number,
  ...props
}: ComponentProps<typeof ControlGroup> & { number: number }) {
  const palette = usePanelPalette();
  return (
    <View style={styles.step}>
      <View style={[styles.number, { backgroundColor: palette.text }]}>
        <PanelText variant="button" color={palette.surface}>
          {number}
        </PanelText>
      </View>
      <View style={styles.controls}>
        <ControlGroup {...props} />
      </View>
    </View>
  );
}

export function TourTab() {
  const simulator = useSimulator();
  const isUnderLimit = useSimulatorState(selectIsUnderLimit);
  const isTerminated = useSimulatorState(
    ({ phone }) => phone.appState === 'terminated',
  );
  return (
    <>
      <Step number={1} title="Set a limit on the phone">
        <PanelButton
          label="Open Tilmorrow"
          Icon={Play}
          testID="panel-launch-app"
          onPress={() => simulator.phone.launchApp()}
        />
        <PanelButton
          label="Leave"
          Icon={LayoutGrid}
          testID="panel-leave-app"
          onPress={() => simulator.showHomeScreen()}
        />
        <PanelButton
          label="Quit"
          Icon={Power}
          disabled={isTerminated}
          testID="panel-terminate-app"
          onPress={() => simulator.phone.terminateApp()}
        />
      </Step>
      <Step number={2} title="Use it up with chat time">
        {USAGE_STEPS_MIN.map(minutes => (
          <PanelButton
            key={minutes}
            label={`+${minutes}m`}
            testID={`panel-usage-${minutes}`}
            onPress={() => simulator.phone.addUsage(minutes)}
          />
        ))}
        <PanelButton
          label="Up to the limit"
          disabled={!isUnderLimit}
          testID="panel-usage-limit"
          onPress={() => addUsageUpToLimit(simulator)}
        />
      </Step>
      <Step number={3} title="Meet the pause screen">
        <PanelButton
          label="Open the chat app"
          Icon={MessageCircle}
          testID="panel-open-chat"
          onPress={() => simulator.openChatApp()}
        />
      </Step>
      <Step
        number={4}
        title="Hold for more, then let it run out"
        hint="Ask there, tap the banner and hold the button."
      >
        <PanelButton
          label="Clock +15m"
          testID="panel-clock-15"
          onPress={() => simulator.phone.advanceClock(15)}
        />
        <PanelButton
          label="Clock +1h"
          testID="panel-clock-60"
          onPress={() => simulator.phone.advanceClock(60)}
        />
      </Step>
      <Step number={5} title="Start the next day">
        <PanelButton
          label="Skip to 23:50"
          Icon={Moon}
          testID="panel-clock-2350"
          onPress={() => advanceToMidnight(simulator, 10)}
        />
        <PanelButton
          label="Pass midnight"
          Icon={Sunrise}
          testID="panel-clock-midnight"
          onPress={() => advanceToMidnight(simulator, 0)}
        />
      </Step>
    </>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: 10 },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 20,
    height: 20,
    borderRadius: 10,
  },
  controls: { flex: 1 },
});
