import Globe from 'lucide-react-native/icons/globe';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useRef, useState } from 'react';
import { AppsIllustration } from '../../components/AppsIllustration';
import { BackHeader } from '../../components/BackHeader';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CardMessage } from '../../components/CardMessage';
import { FailureNotice } from '../../components/FailureNotice';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useServices } from '../../context/ServicesContext';
import { EMPTY_SELECTION, findSelectionProblem } from '../../domain/selection';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/routes';
import { useRequiredAccess } from '../../navigation/useRequiredAccess';
import { useAppSelector } from '../../redux/hooks';
import { selectSavedSelection } from '../../redux/selectors';
import { changeSelection } from '../../redux/thunks/commands';
import { formatCount } from '../../utils/format';
import { styles } from './PickAppsScreen.styles';
import { PICKER_NOTICES, type PickerNoticeKind } from './pickerNotices';

const PICKER_TEXT = {
  title: 'Choose apps',
  doneLabel: 'Done',
  cancelLabel: 'Cancel',
};

export function PickAppsScreen({ navigation }: RootScreenProps<'PickApps'>) {
  useRequiredAccess();
  const { screenTime } = useServices();
  const { runCommand, isRunning, failure } = useCommand();
  const savedSelection = useAppSelector(selectSavedSelection);
  const [selection, setSelection] = useState(savedSelection);
  const [noticeKind, setNoticeKind] = useState<PickerNoticeKind | null>(null);
  const isPickerOpenRef = useRef(false);
  const { selectionToken, ...counts } = selection ?? EMPTY_SELECTION;
  const problem = findSelectionProblem(counts);
  const isEmpty = problem === 'empty';

  async function openPicker() {
    if (isPickerOpenRef.current) {
      return;
    }
    isPickerOpenRef.current = true;
    try {
      const pickedSelection = await screenTime.presentAppPicker({
        selectionToken,
        ...PICKER_TEXT,
      });
      setSelection(pickedSelection ?? selection);
      setNoticeKind(
        pickedSelection ? findSelectionProblem(pickedSelection) : 'cancelled',
      );
    } catch {
      setNoticeKind('pickerFailed');
    }
    isPickerOpenRef.current = false;
  }

  async function saveSelection() {
    setNoticeKind(problem);
    if (selection === null || problem !== null) {
      return;
    }
    if (savedSelection === null) {
      navigation.navigate('SetLimit', { selection });
    } else if (await runCommand(changeSelection(selection))) {
      navigation.replace('SetLimit', { followsAppChange: true });
    }
  }

  return (
    <Screen
      header={<BackHeader setupStep={savedSelection ? undefined : 2} />}
      footer={
        <>
          {noticeKind && <Notice {...PICKER_NOTICES[noticeKind]} />}
          <FailureNotice failure={failure} />
          <Button label="Save" isBusy={isRunning} onPress={saveSelection} />
        </>
      }
    >
      <ScreenTitle
        title="Pick your apps"
        lead="Tick each AI chat app, and its website too if you use it."
      />
      <Card style={styles.card}>
        <AppsIllustration />
        <CardMessage
          title={`${formatCount(counts.appCount, 'app')}, ${formatCount(counts.categoryCount, 'category', 'categories')} selected`}
          message={
            isEmpty
              ? 'Your iPhone shows the list, not Tilmorrow.'
              : 'Only your iPhone knows which ones.'
          }
        />
        {counts.webDomainCount > 0 && (
          <Badge
            icon={Globe}
            tone="extra"
            label={`Plus ${formatCount(counts.webDomainCount, 'website')}`}
          />
        )}
        <Button
          label="Choose apps"
          icon={isEmpty ? Plus : Pencil}
          variant={isEmpty ? 'outlined' : 'plain'}
          isCompact
          onPress={openPicker}
        />
      </Card>
    </Screen>
  );
}
