import dayjs from 'dayjs';
import Pause from 'lucide-react-native/icons/pause';
import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { FailureNotice } from '../../../components/FailureNotice';
import { useCommand } from '../../../hooks/useCommand';
import { useCurrentMinute } from '../../../hooks/useCurrentMinute';
import { useAppSelector } from '../../../redux/hooks';
import { selectActiveWindow } from '../../../redux/slices/dataSlice';
import { endUnlockWindow } from '../../../redux/thunks/commands';
import { formatLongDuration } from '../../../utils/format';

/** `isUnderLimit` is true when the limit was raised above usage during the window. */
export function ExtraTimeControls({ isUnderLimit }: { isUnderLimit: boolean }) {
  const { runCommand, isRunning, failure } = useCommand();
  const endsAt = useAppSelector(selectActiveWindow)?.endsAt;
  const remainingMin = dayjs(endsAt).diff(useCurrentMinute(), 'minute');

  return (
    <>
      {!isUnderLimit && (
        <AppText muted centered>
          {remainingMin > 0
            ? formatLongDuration(remainingMin)
            : 'Under a minute'}{' '}
          left. Switch back to your app.
        </AppText>
      )}
      <Button
        label={isUnderLimit ? 'End extra time' : 'Pause again now'}
        icon={Pause}
        tone="extra"
        isBusy={isRunning}
        onPress={() => runCommand(endUnlockWindow())}
      />
      <FailureNotice failure={failure} />
    </>
  );
}
