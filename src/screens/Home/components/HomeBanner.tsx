import ShieldOff from 'lucide-react-native/icons/shield-off';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Button } from '../../../components/Button';
import { useFlowNavigation } from '../../../navigation/useFlowNavigation';
import { useAppDispatch, useAppSelector } from '../../../redux/hooks';
import { selectIsNotificationPromptDue } from '../../../redux/selectors';
import { selectHasAccess } from '../../../redux/slices/dataSlice';
import { selectSyncFailure } from '../../../redux/slices/sessionSlice';
import { syncState } from '../../../redux/thunks/syncState';
import type { FailureSource } from '../../../types/failure';
import { BannerCard } from './BannerCard';
import { NotificationPrompt } from './NotificationPrompt';

const SYNC_FAILURE_TEXTS: Record<
  FailureSource,
  { title: string; message: string }
> = {
  screenTime: {
    title: 'Pausing may not be working',
    message: 'Screen Time did not answer. If this stays, restart your iPhone.',
  },
  storage: {
    title: 'Today is not being saved',
    message:
      'Your iPhone may be out of storage, which can stop the counting too.',
  },
  app: {
    title: 'Today may be out of date',
    message:
      'Something went wrong in Tilmorrow. If this stays, look for an update.',
  },
};

/** Shows the one thing that most needs the user's attention, if there is any. */
export function HomeBanner() {
  const dispatch = useAppDispatch();
  const { navigate } = useFlowNavigation();
  const hasAccess = useAppSelector(selectHasAccess);
  const syncFailure = useAppSelector(selectSyncFailure);
  const isNotificationPromptDue = useAppSelector(selectIsNotificationPromptDue);

  if (!hasAccess) {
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
  return isNotificationPromptDue && <NotificationPrompt />;
}
