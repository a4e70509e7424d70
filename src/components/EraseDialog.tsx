import Trash from 'lucide-react-native/icons/trash';
import { useCommand } from '../hooks/useCommand';
import { eraseAllData } from '../redux/thunks/storage';
import { ConfirmationDialog } from './ConfirmationDialog';
import { FailureNotice } from './FailureNotice';

interface Props {
  onErased: () => void;
  onCancel: () => void;
}

export function EraseDialog({ onErased, onCancel }: Props) {
  const { runCommand, isRunning, failure } = useCommand();

  async function eraseData() {
    if (await runCommand(eraseAllData())) {
      onErased();
    }
  }

  return (
    <ConfirmationDialog
      icon={Trash}
      tone="error"
      title="Erase all data?"
      message="Your app choices, limit, streak and history are removed from this iPhone, and pausing stops. This cannot be undone."
      confirmLabel="Erase"
      isBusy={isRunning}
      onConfirm={eraseData}
      onCancel={onCancel}
    >
      <FailureNotice failure={failure} />
    </ConfirmationDialog>
  );
}
