import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { View } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { FailureNotice } from '../../components/FailureNotice';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { describeSelection } from '../../domain/selection';
import { useFlowNavigation } from '../../navigation/useFlowNavigation';
import { useAppDispatch, useAppSelector } from '../../redux/hooks';
import {
  selectHasAccess,
  selectHasSelection,
  selectSettings,
} from '../../redux/slices/dataSlice';
import { selectNotificationPermission } from '../../redux/slices/deviceSlice';
import { selectSyncFailure } from '../../redux/slices/sessionSlice';
import { configureNotifications } from '../../redux/thunks/permissions';
import { CheckRow } from './components/CheckRow';
import { KNOWN_LIMITATIONS } from './knownLimitations';
import { styles } from './TroubleshootingScreen.styles';
import { useMonitoringStatus } from './useMonitoringStatus';

export function TroubleshootingScreen() {
  const dispatch = useAppDispatch();
  const { navigate, openPickApps } = useFlowNavigation();
  const settings = useAppSelector(selectSettings);
  const notificationPermission = useAppSelector(selectNotificationPermission);
  const syncFailure = useAppSelector(selectSyncFailure);
  const hasAccess = useAppSelector(selectHasAccess);
  const hasSelection = useAppSelector(selectHasSelection);
  const { isMonitoring, restartMonitoring } = useMonitoringStatus(hasSelection);

  return (
    <Screen header={<BackHeader />}>
      <ScreenTitle
        title="Not pausing?"
        lead="Here is what Tilmorrow needs, and how each part is doing right now."
      />
      <ListSection>
        <CheckRow
          icon={ShieldCheck}
          label="Screen Time"
          isPassing={hasAccess}
          passingText="Allowed"
          failingText="Not allowed"
          fixLabel="Allow"
          onFix={() => navigate('Permission')}
        />
        <CheckRow
          icon={LayoutGrid}
          label="Your apps"
          isPassing={hasSelection}
          passingText={describeSelection(settings)}
          failingText="None picked"
          fixLabel="Pick"
          onFix={openPickApps}
        />
        <CheckRow
          icon={Activity}
          label="Counting"
          isPassing={isMonitoring}
          passingText="Running"
          failingText="Stopped"
          fixLabel={hasSelection ? 'Restart' : 'Set up'}
          onFix={hasSelection ? restartMonitoring : openPickApps}
        />
        <CheckRow
          icon={Bell}
          label="Notifications"
          isPassing={notificationPermission === 'granted'}
          passingText="On"
          failingText="Off, so no warnings"
          fixLabel="Turn on"
          onFix={() => dispatch(configureNotifications())}
        />
      </ListSection>
      <FailureNotice failure={syncFailure} />
      <ListSection title="Good to know">
        {KNOWN_LIMITATIONS.map(limitation => (
          <View key={limitation.label} style={styles.limitation}>
            <ListRow {...limitation} />
          </View>
        ))}
      </ListSection>
    </Screen>
  );
}
