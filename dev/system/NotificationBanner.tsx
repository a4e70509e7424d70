import X from 'lucide-react-native/icons/x';
import { useCallback, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { TilmorrowIcon } from './AppIcon';
import { EntranceView } from './EntranceView';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';

const BANNER_TIMEOUT_MS = 6000;

/** Shows the newest notification once. Hiding the banner leaves the notification delivered. */
export function NotificationBanner() {
  const simulator = useSimulator();
  const colors = useSystemColors();
  const insets = useSafeAreaInsets();
  const notification = useSimulatorState(({ phone }) =>
    phone.notifications.at(-1),
  );
  const [hiddenNotifications, setHiddenNotifications] = useState(
    simulator.phone.state.notifications,
  );
  const hideBanner = useCallback(
    () => setHiddenNotifications(simulator.phone.state.notifications),
    [simulator],
  );

  useEffect(() => {
    if (notification) {
      const timeoutId = setTimeout(hideBanner, BANNER_TIMEOUT_MS);
      return () => clearTimeout(timeoutId);
    }
  }, [notification, hideBanner]);

  if (!notification || hiddenNotifications.includes(notification)) {
    return null;
  }
  return (
    <EntranceView
      key={notification.id}
      offsetY={-60}
      style={[
        styles.banner,
        {
          top: insets.top + 4,
          backgroundColor: colors.material,
          borderColor: colors.materialBorder,
        },
      ]}
    >
      <Touchable
        testID="system-notification"
        style={styles.content}
        onPress={() => simulator.phone.pressNotification(notification.id)}
      >
        <TilmorrowIcon size={38} />
        <View style={styles.texts}>
          <SystemText variant="subheadlineBold">
            {notification.title}
          </SystemText>
          <SystemText variant="subheadline">{notification.body}</SystemText>
        </View>
      </Touchable>
      <Touchable
        aria-label="Dismiss banner"
        testID="system-notification-dismiss"
        style={styles.dismissButton}
        onPress={hideBanner}
      >
        <X size={18} color={colors.secondaryLabel} />
      </Touchable>
    </EntranceView>
  );
}

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    borderRadius: 24,
    borderWidth: 1,
    boxShadow: '0 8px 32px rgba(0, 0, 0, 0.2)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingLeft: 14,
    paddingVertical: 13,
  },
  texts: { flex: 1 },
  dismissButton: { alignItems: 'center', justifyContent: 'center', width: 44 },
});
