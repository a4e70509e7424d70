import { useRef, useState } from 'react';
import {
  Animated,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  type ScrollView,
} from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { useTheme } from '../../context/ThemeContext';
import type { RootScreenProps } from '../../navigation/routes';
import { LimitIllustration } from './components/LimitIllustration';
import { PageIndicator } from './components/PageIndicator';
import { SelfIllustration } from './components/SelfIllustration';
import { SunsetIllustration } from './components/SunsetIllustration';
import { WelcomePanel } from './components/WelcomePanel';
import { styles } from './WelcomeScreen.styles';

const PANELS = [
  {
    tone: 'accent',
    illustration: <LimitIllustration />,
    title: 'One daily limit for your AI chat apps',
    lead: 'Choose the apps and the minutes. When the time is used up, they pause until tomorrow.',
  },
  {
    tone: 'paused',
    illustration: <SunsetIllustration />,
    title: 'A pause,\nnot a lock',
    lead: 'Pausing is best effort and covers only the apps you pick. You can always ask for more time.',
  },
  {
    tone: 'extra',
    illustration: <SelfIllustration />,
    title: 'For you, and\nonly you',
    lead: 'This is not a parental control or a way to manage a device. No account, and nobody watching.',
  },
] as const;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { isMotionReduced } = useTheme();
  const { width } = useSafeAreaFrame();
  const pagerRef = useRef<ScrollView>(null);
  const [scrollX] = useState(() => new Animated.Value(0));
  const [pageIndex, setPageIndex] = useState(0);
  const visibleIndexRef = useRef(0);

  // The visible page lags behind quick presses of Continue, so scrolling forward never lowers the index.
  function trackVisiblePage({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    const visibleIndex = Math.round(nativeEvent.contentOffset.x / width);
    const isBackward = visibleIndex < visibleIndexRef.current;
    visibleIndexRef.current = visibleIndex;
    setPageIndex(index =>
      isBackward ? visibleIndex : Math.max(index, visibleIndex),
    );
  }

  function showNextPage() {
    const nextIndex = pageIndex + 1;
    if (nextIndex >= PANELS.length) {
      navigation.navigate('Permission');
      return;
    }
    setPageIndex(nextIndex);
    pagerRef.current?.scrollTo({
      x: nextIndex * width,
      animated: !isMotionReduced,
    });
  }

  return (
    <Screen
      tone={PANELS[pageIndex]?.tone}
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <PageIndicator pageCount={PANELS.length} pageIndex={pageIndex} />
          <Button label="Continue" onPress={showNextPage} />
        </View>
      }
    >
      <AppText variant="heading" centered>
        Tilmorrow
      </AppText>
      <Animated.ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={Animated.event(
          [{ nativeEvent: { contentOffset: { x: scrollX } } }],
          {
            useNativeDriver: true,
            listener: trackVisiblePage,
          },
        )}
      >
        {PANELS.map((panel, index) => (
          <WelcomePanel
            key={panel.title}
            {...panel}
            index={index}
            width={width}
            scrollX={scrollX}
          />
        ))}
      </Animated.ScrollView>
    </Screen>
  );
}
