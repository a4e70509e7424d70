import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  SafeAreaFrameContext,
  SafeAreaInsetsContext,
} from 'react-native-safe-area-context';
import type { PhoneModel } from '../simulator/phoneModels';
import { HomeIndicator } from '../system/HomeIndicator';
import { SimulatedScreen } from '../system/SimulatedScreen';
import { SystemStatusBar } from '../system/SystemStatusBar';

/** Supplies what the hardware would: the size, the safe area and the system bars. */
export function PhoneScreen({
  model,
  children,
}: {
  model: PhoneModel;
  children: ReactNode;
}) {
  const { width, height, topInset, bottomInset, cornerRadius } = model;
  const frame = useMemo(() => ({ x: 0, y: 0, width, height }), [width, height]);
  const insets = useMemo(
    () => ({ top: topInset, bottom: bottomInset, left: 0, right: 0 }),
    [topInset, bottomInset],
  );
  return (
    <SafeAreaFrameContext value={frame}>
      <SafeAreaInsetsContext value={insets}>
        <View
          testID="phone-screen"
          style={[styles.screen, { width, height, borderRadius: cornerRadius }]}
        >
          <SimulatedScreen />
          <SystemStatusBar />
          {bottomInset > 0 && <HomeIndicator />}
          {children}
        </View>
      </SafeAreaInsetsContext>
    </SafeAreaFrameContext>
  );
}

const styles = StyleSheet.create({ screen: { overflow: 'hidden' } });
