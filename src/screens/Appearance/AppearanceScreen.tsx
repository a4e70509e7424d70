import { BackHeader } from '../../components/BackHeader';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useCommand } from '../../hooks/useCommand';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/slices/dataSlice';
import { changeSettings } from '../../redux/thunks/commands';
import { APPEARANCE_PREFERENCES } from '../../types/device';
import { styles } from './AppearanceScreen.styles';
import { AppearanceChoice } from './components/AppearanceChoice';

export function AppearanceScreen() {
  const { runCommand, failure } = useCommand();
  const settings = useAppSelector(selectSettings);

  return (
    <Screen header={<BackHeader />}>
      <ScreenTitle
        title="Appearance"
        lead="Choose how Tilmorrow looks. The pause screen always follows your iPhone."
      />
      <Card role="radiogroup" aria-label="Appearance" style={styles.choices}>
        {APPEARANCE_PREFERENCES.map(appearance => (
          <AppearanceChoice
            key={appearance}
            appearance={appearance}
            isSelected={appearance === settings.appearance}
            onPress={() => runCommand(changeSettings({ appearance }))}
          />
        ))}
      </Card>
      <FailureNotice failure={failure} />
    </Screen>
  );
}
