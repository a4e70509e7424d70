import { useEffect, useRef } from 'react';
import { Keyboard, type ScrollView } from 'react-native';
import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FailureNotice } from '../../components/FailureNotice';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { useCommand } from '../../hooks/useCommand';
import type { RootScreenProps } from '../../navigation/routes';
import { useFlowNavigation } from '../../navigation/useFlowNavigation';
import { useRequiredAccess } from '../../navigation/useRequiredAccess';
import { useAppSelector } from '../../redux/hooks';
import { selectSettings } from '../../redux/slices/dataSlice';
import { changeLimit, startMonitoring } from '../../redux/thunks/commands';
import { ConsequenceNotice } from './components/ConsequenceNotice';
import { LimitPresets } from './components/LimitPresets';
import { LimitStepper } from './components/LimitStepper';
import { styles } from './SetLimitScreen.styles';
import { useLimitInput } from './useLimitInput';

function getLead(
  params: RootScreenProps<'SetLimit'>['route']['params'],
): string {
  if (params?.selection) {
    return 'One total for all the apps you picked. Start a little under what you use now.';
  }
  return params?.followsAppChange
    ? 'Your apps are saved. Keep this total for them, or change it.'
    : 'One total for all the apps you picked. A change applies at once.';
}

export function SetLimitScreen({ route }: RootScreenProps<'SetLimit'>) {
  useRequiredAccess();
  const selection = route.params?.selection;
  const { returnToHome } = useFlowNavigation();
  const { runCommand, isRunning, failure } = useCommand();
  const input = useLimitInput(useAppSelector(selectSettings).dailyLimitMin);
  const scrollViewRef = useRef<ScrollView>(null);
  const cardOffsetRef = useRef(0);

  // On a small phone, the field and the consequence fit above the keyboard only without the title.
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      scrollViewRef.current?.scrollTo({ y: cardOffsetRef.current }),
    );
    return () => subscription.remove();
  }, []);

  async function saveLimit() {
    Keyboard.dismiss();
    input.finishTyping();
    const command = selection
      ? startMonitoring(selection, input.limitMin)
      : changeLimit(input.limitMin);
    if (input.canSave && (await runCommand(command))) {
      returnToHome();
    }
  }

  return (
    <Screen
      scrollViewRef={scrollViewRef}
      header={<BackHeader setupStep={selection ? 3 : undefined} />}
      footer={
        <>
          <FailureNotice failure={failure} />
          <Button label="Save" isBusy={isRunning} onPress={saveLimit} />
        </>
      }
    >
      <ScreenTitle title="Set your daily limit" lead={getLead(route.params)} />
      <Card
        style={styles.card}
        onLayout={({ nativeEvent }) => {
          cardOffsetRef.current = nativeEvent.layout.y;
        }}
      >
        <LimitStepper input={input} />
        <LimitPresets limitMin={input.limitMin} onSelect={input.selectLimit} />
      </Card>
      <ConsequenceNotice limitMin={input.limitMin} />
    </Screen>
  );
}
