import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Download from 'lucide-react-native/icons/download';
import History from 'lucide-react-native/icons/history';
import Info from 'lucide-react-native/icons/info';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import Lock from 'lucide-react-native/icons/lock';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Timer from 'lucide-react-native/icons/timer';
import Trash from 'lucide-react-native/icons/trash';
import { View } from 'react-native';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { APPEARANCE_LABELS } from '../../constants/appearanceLabels';
import { useServices } from '../../context/ServicesContext';
import { describeSelection } from '../../domain/selection';
import { useFlowNavigation } from '../../navigation/useFlowNavigation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/slices/dataSlice';
import {
  selectDeviceInfo,
  selectNotificationPermission,
} from '../../redux/slices/deviceSlice';
import { selectAvailableUpdate } from '../../redux/slices/sessionSlice';
import { configureNotifications } from '../../redux/thunks/permissions';
import { formatDuration } from '../../utils/format';
import { WarningsRow } from './components/WarningsRow';
import { styles } from './SettingsScreen.styles';

const NOTIFICATION_ROWS = {
  granted: { icon: Bell, tone: 'accent', value: 'On' },
  denied: { icon: BellOff, tone: 'paused', value: 'Off' },
  notDetermined: { icon: Bell, tone: 'paused', value: 'Not asked' },
} as const;

export function SettingsScreen() {
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { navigate, openPickApps, openSetLimit } = useFlowNavigation();
  const settings = useAppSelector(selectSettings);
  const { appVersion } = useAppSelector(selectDeviceInfo);
  const notificationPermission = useAppSelector(selectNotificationPermission);
  const update = useAppSelector(selectAvailableUpdate);
  const limitText =
    settings.limitChangedOn === null
      ? 'Not set'
      : formatDuration(settings.dailyLimitMin);

  return (
    <Screen hasTabBar>
      <ScreenTitle title="Settings" />
      {update && (
        <ListSection>
          <ListRow
            icon={Download}
            tone="extra"
            label="Update available"
            value={update.version}
            onPress={() => device.openUrl(update.url)}
          />
        </ListSection>
      )}
      <ListSection title="Your limit">
        <ListRow
          icon={LayoutGrid}
          label="Change apps"
          value={describeSelection(settings)}
          onPress={openPickApps}
        />
        <ListRow
          icon={Timer}
          label="Change limit"
          value={limitText}
          onPress={openSetLimit}
        />
      </ListSection>
      <ListSection title="This phone">
        <ListRow
          label="Notifications"
          {...NOTIFICATION_ROWS[notificationPermission]}
          onPress={() => dispatch(configureNotifications())}
        />
        <WarningsRow />
        <ListRow
          icon={SunMoon}
          label="Appearance"
          value={APPEARANCE_LABELS[settings.appearance]}
          onPress={() => navigate('Appearance')}
        />
      </ListSection>
      <ListSection title="Help and privacy">
        <ListRow
          icon={LifeBuoy}
          label="Not pausing?"
          onPress={() => navigate('Troubleshooting')}
        />
        <ListRow
          icon={History}
          label="History"
          onPress={() => navigate('History')}
        />
        <ListRow
          icon={Lock}
          label="Privacy policy"
          onPress={() => navigate('PrivacyPolicy')}
        />
        <ListRow
          icon={Info}
          label="About"
          value={appVersion}
          onPress={() => navigate('About')}
        />
      </ListSection>
      <View style={styles.eraseSection}>
        <ListSection>
          <ListRow
            icon={Trash}
            tone="error"
            label="Erase all data"
            onPress={() => navigate('EraseData')}
          />
        </ListSection>
      </View>
    </Screen>
  );
}
