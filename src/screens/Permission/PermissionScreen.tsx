import EyeOff from 'lucide-react-native/icons/eye-off';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { ListRow } from '../../components/ListRow';
import { ListSection } from '../../components/ListSection';
import { ProblemScreen } from '../../components/ProblemScreen';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useServices } from '../../context/ServicesContext';
import { useStyles } from '../../hooks/useStyles';
import type { RootScreenProps } from '../../navigation/routes';
import { useFlowNavigation } from '../../navigation/useFlowNavigation';
import { useAppDispatch } from '../../redux/hooks';
import { changeSettings } from '../../redux/thunks/commands';
import { createStyles } from './PermissionScreen.styles';
import { useAuthorizationRequest } from './useAuthorizationRequest';

export function PermissionScreen({
  navigation,
}: RootScreenProps<'Permission'>) {
  const styles = useStyles(createStyles);
  const dispatch = useAppDispatch();
  const { device } = useServices();
  const { returnToHome } = useFlowNavigation();
  const { sendRequest, isWaiting, problem } = useAuthorizationRequest(() => {
    if (navigation.isFocused()) {
      navigation.navigate('PickApps');
    }
  });

  function skipPermission() {
    dispatch(changeSettings({ onboarded: true }));
    returnToHome();
  }

  if (problem) {
    return (
      <ProblemScreen
        icon={problem.icon}
        title={problem.title}
        lead={problem.lead}
        header={<BackHeader setupStep={1} />}
        footer={
          <>
            <Button label="Try again" onPress={sendRequest} />
            {problem.offersSettings && (
              <Button
                label="Open Settings"
                variant="outlined"
                onPress={() => device.openSettings()}
              />
            )}
            <Button
              label="Continue without access"
              variant="plain"
              onPress={skipPermission}
            />
          </>
        }
      />
    );
  }

  return (
    <Screen
      header={<BackHeader setupStep={1} />}
      footer={
        <Button
          label={isWaiting ? 'Waiting for your iPhone' : 'Allow'}
          isBusy={isWaiting}
          onPress={sendRequest}
        />
      }
    >
      <IconTile icon={ShieldCheck} size={80} style={styles.icon} />
      <ScreenTitle
        title="Allow Screen Time access"
        lead="Your iPhone does the counting and the pausing. It asks you once, for yourself only."
      />
      <ListSection>
        <ListRow
          icon={EyeOff}
          label="Your apps stay unnamed"
          description="Tilmorrow never learns which you pick"
        />
        <ListRow
          icon={Smartphone}
          label="Your usage stays here"
          description="No account and no sync"
        />
        <ListRow
          icon={Undo2}
          label="You stay in charge"
          description="Turn it off any time in Settings"
        />
      </ListSection>
    </Screen>
  );
}
