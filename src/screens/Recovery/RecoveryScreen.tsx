import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Database from 'lucide-react-native/icons/database';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { useState } from 'react';
import { Button } from '../../components/Button';
import { ConfirmationDialog } from '../../components/ConfirmationDialog';
import { EraseDialog } from '../../components/EraseDialog';
import { FailureNotice } from '../../components/FailureNotice';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ProblemScreen } from '../../components/ProblemScreen';
import { useCommand } from '../../hooks/useCommand';
import { useAppSelector } from '../../redux/hooks';
import { selectUnreadableKeys } from '../../redux/slices/sessionSlice';
import { loadData, resetUnreadableData } from '../../redux/thunks/storage';
import { CAUSE_TEXTS, KEY_TEXTS } from './unreadableTexts';

export function RecoveryScreen() {
  const { runCommand, isRunning, failure } = useCommand();
  const unreadableKeys = useAppSelector(selectUnreadableKeys);
  const [dialog, setDialog] = useState<'reset' | 'erase' | null>(null);
  const closeDialog = () => setDialog(null);

  return (
    <>
      <ProblemScreen
        icon={Database}
        title="Part of your data could not be read"
        lead="Nothing was changed, and any limit you set is still in force."
        footer={
          <>
            <Button
              label="Try again"
              isBusy={isRunning}
              onPress={() => runCommand(loadData())}
            />
            <Button
              label="Reset unreadable data"
              variant="outlined"
              onPress={() => setDialog('reset')}
            />
            <Button
              label="Erase all data"
              variant="plain"
              tone="error"
              onPress={() => setDialog('erase')}
            />
          </>
        }
      >
        <ListSection>
          {unreadableKeys.map(({ key, cause }) => (
            <ListRow
              key={key}
              icon={CircleAlert}
              tone="paused"
              label={KEY_TEXTS[key].label}
              description={CAUSE_TEXTS[cause]}
            />
          ))}
        </ListSection>
      </ProblemScreen>
      {dialog === 'reset' && (
        <ConfirmationDialog
          icon={RotateCcw}
          tone="error"
          title="Reset unreadable data?"
          message={`${unreadableKeys.map(({ key }) => KEY_TEXTS[key].resetEffect).join(' ')} Everything else is kept.`}
          confirmLabel="Reset"
          isBusy={isRunning}
          onConfirm={() => runCommand(resetUnreadableData())}
          onCancel={closeDialog}
        >
          <FailureNotice failure={failure} />
        </ConfirmationDialog>
      )}
      {dialog === 'erase' && (
        <EraseDialog onErased={closeDialog} onCancel={closeDialog} />
      )}
    </>
  );
}
