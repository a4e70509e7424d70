import CalendarDays from 'lucide-react-native/icons/calendar-days';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { listSampleDays } from '../fakes/sampleHistory';
import { useSimulator } from '../simulator/SimulatorContext';
import { PanelButton } from './controls';
import { CrashControls } from './CrashControls';
import { DeviceTab } from './DeviceTab';
import { FaultsTab } from './FaultsTab';
import { PanelTabBar, type TabName } from './PanelTabBar';
import { PanelText } from './PanelText';
import { StandInControls } from './StandInControls';
import { StatusCard } from './StatusCard';
import { TourTab } from './TourTab';
import { usePanelPalette } from './usePanelPalette';

const SAMPLE_DAY_COUNT = 28;
const SAMPLE_TODAY_USED_MIN = 18;

/** `hasFrame` is true where the phone is drawn in a frame, whose size can be chosen. */
export function SimulatorPanel({ hasFrame }: { hasFrame: boolean }) {
  const simulator = useSimulator();
  const palette = usePanelPalette();
  const [tab, setTab] = useState<TabName>('Tour');
  const { standInUrl } = simulator;
  return (
    <View
      testID="panel"
      style={[
        styles.panel,
        { backgroundColor: palette.surface, borderColor: palette.border },
      ]}
    >
      <View style={styles.header}>
        <PanelText variant="heading" role="heading" style={styles.title}>
          Simulated iPhone
        </PanelText>
        <StatusCard />
        <PanelTabBar selectedTab={tab} onSelect={setTab} />
      </View>
      <ScrollView key={tab} contentContainerStyle={styles.content}>
        {tab === 'Tour' && <TourTab />}
        {tab === 'Device' && <DeviceTab hasFrame={hasFrame} />}
        {tab === 'Faults' && <FaultsTab />}
        {tab === 'API' && <CrashControls />}
        {tab === 'API' && standInUrl !== null && (
          <StandInControls standInUrl={standInUrl} />
        )}
      </ScrollView>
      <View style={[styles.footer, { borderColor: palette.border }]}>
        <PanelButton
          label="Load 4 sample weeks"
          Icon={CalendarDays}
          testID="panel-load-history"
          onPress={() =>
            simulator.loadHistory(
              listSampleDays(SAMPLE_DAY_COUNT),
              SAMPLE_TODAY_USED_MIN,
            )
          }
        />
        <PanelButton
          label="Reset phone"
          Icon={RotateCcw}
          testID="panel-reset"
          onPress={() => simulator.resetPhone()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { flex: 1, borderRadius: 24, borderWidth: 1 },
  header: { gap: 2, paddingHorizontal: 18, paddingTop: 14 },
  title: { marginBottom: 8 },
  content: { gap: 16, paddingHorizontal: 18, paddingVertical: 16 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 6,
    paddingHorizontal: 18,
    paddingVertical: 12,
    borderTopWidth: 1,
  },
});
