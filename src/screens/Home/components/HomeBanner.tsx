import BellRing from 'lucide-react-native/icons/bell-ring';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { useFlowNavigation } from '../../../navigation/useFlowNavigation';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectSettings } from '../../../redux/slices/dataSlice';
import { selectNotificationPermission } from '../../../redux/slices/deviceSlice';
import { selectSyncFailure } from '../../../redux/slices/sessionSlice';
import { changePreferences } from '../../../redux/thunks/commands';
import { configureNotifications } from '../../../redux/thunks/permissions';
import { syncState } from '../../../redux/thunks/syncState';
import { BannerCard } from './BannerCard';

const SYNC_FAILURE_TEXTS = {
  screenTime: {
    title: 'Pausing may not be working',
    message: 'Screen Time did not answer. If this stays, restart your iPhone.',
  },
  storage: {
    title: 'Today is not being saved',
    message: 'Your iPhone may be out of storage. Pausing still works.',
  },
};

/** Shows the one thing that most needs the user's attention, if there is any. */
export function HomeBanner() {
  const dispatch = useAppDispatch();
  const { navigate } = useFlowNavigation();
  const { authStatus, selectionToken, notificationPromptDismissed } =
    useAppSelector(selectSettings);
  const syncFailure = useAppSelector(selectSyncFailure);
  const notificationPermission = useAppSelector(selectNotificationPermission);

  if (authStatus !== 'approved') {
    return (
      <BannerCard
        icon={ShieldOff}
        tone="paused"
        title="Screen time access is off"
        message="Tilmorrow cannot count or pause anything until you allow it."
      >
        <Button
          label="Allow access"
          variant="outlined"
          tone="paused"
          isCompact
          onPress={() => navigate('Permission')}
        />
      </BannerCard>
    );
  }
  if (syncFailure) {
    return (
      <BannerCard
        icon={TriangleAlert}
        tone="error"
        {...SYNC_FAILURE_TEXTS[syncFailure]}
      >
        <Button
          label="Try again"
          isCompact
          onPress={() => dispatch(syncState())}
        />
      </BannerCard>
    );
  }
  if (
    selectionToken !== null &&
    notificationPermission === 'notDetermined' &&
    !notificationPromptDismissed
  ) {
    return (
      <BannerCard
        icon={BellRing}
        tone="accent"
        title="Get a warning first"
        message="Notifications warn you before a pause and let you ask for time from it."
      >
        <Button
          label="Turn on"
          isCompact
          onPress={() => dispatch(configureNotifications())}
        />
        <Button
          label="Later"
          variant="plain"
          onPress={() =>
            dispatch(changePreferences({ notificationPromptDismissed: true }))
          }
        />
      </BannerCard>
    );
  }
  return null;
}
