import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';
import dayjs from 'dayjs';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Rect } from 'react-native-svg';
import { useSimulatorState } from '../simulator/SimulatorContext';
import { useSystemBarColor } from './systemTheme';

const SIGNAL_BAR_HEIGHTS = [4.5, 7, 9.5, 12];

function SignalIcon({ color }: { color: string }) {
  return (
    <Svg width={19} height={12}>
      {SIGNAL_BAR_HEIGHTS.map((height, index) => (
        <Rect
          key={height}
          x={index * 5}
          y={12 - height}
          width={3.4}
          height={height}
          rx={1}
          fill={color}
        />
      ))}
    </Svg>
  );
}

function BatteryIcon({ color }: { color: string }) {
  return (
    <Svg width={27} height={13}>
      <Rect
        x={0.5}
        y={0.5}
        width={23}
        height={12}
        rx={3.8}
        fill="none"
        stroke={color}
        opacity={0.4}
      />
      <Rect x={2} y={2} width={17} height={9} rx={2.4} fill={color} />
      <Rect
        x={25}
        y={4.5}
        width={1.5}
        height={4}
        rx={0.75}
        fill={color}
        opacity={0.4}
      />
    </Svg>
  );
}

export function SystemStatusBar() {
  const insets = useSafeAreaInsets();
  const color = useSystemBarColor();
  const isAirplaneMode = useSimulatorState(({ phone }) => phone.isAirplaneMode);
  const time = useSimulatorState(({ phone }) =>
    dayjs(phone.nowMs).format(
      phone.deviceInfo.uses24HourClock ? 'HH:mm' : 'h:mm',
    ),
  );
  const hasHomeButton = insets.bottom === 0;
  return (
    <View
      testID="system-status-bar"
      style={[
        styles.bar,
        hasHomeButton && styles.compactBar,
        { height: insets.top },
      ]}
    >
      <Text
        style={[styles.time, hasHomeButton && styles.compactTime, { color }]}
      >
        {time}
      </Text>
      <View style={styles.icons}>
        {isAirplaneMode ? (
          <Plane size={16} color={color} fill={color} strokeWidth={1} />
        ) : (
          <>
            <SignalIcon color={color} />
            <Wifi size={18} color={color} strokeWidth={2.8} />
          </>
        )}
        <BatteryIcon color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 44,
    paddingRight: 30,
    pointerEvents: 'none',
  },
  compactBar: { paddingLeft: 14, paddingRight: 10 },
  time: { fontFamily: 'Figtree-Bold', fontSize: 17 },
  compactTime: { fontSize: 13 },
  icons: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
