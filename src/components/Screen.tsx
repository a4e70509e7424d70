import type { ReactNode, Ref } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { SIZE, SPACING } from '../constants/layout';
import { useBottomInset } from '../hooks/useBottomInset';
import { ScreenFrame, type ScreenFrameProps } from './ScreenFrame';

interface Props extends ScreenFrameProps {
  header?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  hasTabBar?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  scrollViewRef?: Ref<ScrollView>;
}

export function Screen({
  header,
  footer,
  hasTabBar,
  contentStyle,
  scrollViewRef,
  children,
  ...frameProps
}: Props) {
  const bottomInset = useBottomInset();
  const coveredHeight = bottomInset + (hasTabBar ? SIZE.tabBar : 0);
  const paddingBottom = footer ? SPACING.gap : coveredHeight + SPACING.gutter;

  return (
    <ScreenFrame {...frameProps}>
      {header}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={SPACING.gap - bottomInset}
        style={styles.body}
      >
        <ScrollView
          ref={scrollViewRef}
          alwaysBounceVertical={!footer}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom },
            contentStyle,
          ]}
        >
          {children}
        </ScrollView>
        {footer && (
          <View style={[styles.footer, { paddingBottom: bottomInset }]}>
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: SPACING.gap,
    paddingTop: SPACING.gap,
    paddingHorizontal: SPACING.gutter,
  },
  footer: {
    gap: SPACING.small,
    paddingTop: SPACING.small,
    paddingHorizontal: SPACING.gutter,
  },
});
