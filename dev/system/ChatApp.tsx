import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useRef, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSimulator, useSimulatorState } from '../simulator/SimulatorContext';
import { selectShieldText } from '../simulator/simulatorState';
import { AppIcon } from './AppIcon';
import { PauseScreen } from './PauseScreen';
import { CHAT_APP } from './pickerItems';
import { SystemPage } from './SystemPage';
import { SystemText } from './SystemText';
import { useSystemColors } from './systemTheme';
import { Touchable } from './Touchable';

const EXCHANGE_DURATION_MIN = 5;

const EXCHANGES = [
  {
    question: 'What can I cook with leeks and two eggs?',
    answer:
      'A leek omelette. Soften the leeks in butter, pour the eggs over and keep the heat low. Want a few variations?',
  },
  {
    question: 'Go on, one more.',
    answer:
      'Bake them in a tart with a spoon of mustard. Shall I tell you where leeks come from?',
  },
  {
    question: 'I should really start cooking.',
    answer: 'Of course. Before you go, would a meal plan for the week help?',
  },
];

function Exchange({ index }: { index: number }) {
  const colors = useSystemColors();
  const exchange = EXCHANGES[index % EXCHANGES.length];
  return (
    <>
      <View style={[styles.bubble, styles.question]}>
        <SystemText color="onTint">{exchange?.question}</SystemText>
      </View>
      <View style={styles.answer}>
        <AppIcon artwork={CHAT_APP} size={28} />
        <View style={[styles.bubble, { backgroundColor: colors.fill }]}>
          <SystemText>{exchange?.answer}</SystemText>
        </View>
      </View>
    </>
  );
}

/** Stands for every chosen app, whichever items are ticked in the picker. */
export function ChatApp() {
  const simulator = useSimulator();
  const colors = useSystemColors();
  const shieldText = useSimulatorState(selectShieldText);
  const [exchangeCount, setExchangeCount] = useState(2);
  const scrollViewRef = useRef<ScrollView>(null);

  function sendMessage() {
    setExchangeCount(count => count + 1);
    simulator.phone.addUsage(EXCHANGE_DURATION_MIN);
  }

  if (shieldText) {
    return <PauseScreen text={shieldText} />;
  }
  return (
    <SystemPage
      title={CHAT_APP.name}
      background="background"
      testID="system-chat-app"
    >
      <ScrollView
        ref={scrollViewRef}
        contentContainerStyle={styles.messages}
        onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      >
        {Array.from({ length: exchangeCount }, (_, index) => (
          <Exchange key={index} index={index} />
        ))}
      </ScrollView>
      <Touchable
        testID="system-chat-send"
        style={[styles.composer, { borderColor: colors.separator }]}
        onPress={sendMessage}
      >
        <SystemText color="secondaryLabel">
          Chat for {EXCHANGE_DURATION_MIN} more minutes
        </SystemText>
        <View style={styles.sendIcon}>
          <ArrowUp size={20} strokeWidth={2.5} color={colors.onTint} />
        </View>
      </Touchable>
    </SystemPage>
  );
}

const styles = StyleSheet.create({
  messages: { gap: 14, padding: 16 },
  bubble: {
    maxWidth: '78%',
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: 20,
  },
  question: { alignSelf: 'flex-end', backgroundColor: CHAT_APP.color },
  answer: { flexDirection: 'row', alignItems: 'flex-end', gap: 8 },
  composer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginHorizontal: 16,
    marginVertical: 10,
    padding: 6,
    paddingLeft: 18,
    borderRadius: 26,
    borderWidth: 1,
  },
  sendIcon: { padding: 9, borderRadius: 19, backgroundColor: CHAT_APP.color },
});
