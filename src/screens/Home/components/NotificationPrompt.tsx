import BellRing from 'lucide-react-native/icons/bell-ring';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { useCommand } from '../../../hooks/useCommand';
import { useAppDispatch } from '../../../redux/hooks';
import { changeSettings } from '../../../redux/thunks/commands';
import { configureNotifications } from '../../../redux/thunks/permissions';
import { BannerCard } from './BannerCard';

export function NotificationPrompt() {
  const dispatch = useAppDispatch();
  const { runCommand, failure } = useCommand();
  return (
    <>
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
            runCommand(changeSettings({ notificationPromptDismissed: true }))
          }
        />
      </BannerCard>
      <FailureNotice failure={failure} />
    </>
  );
}
