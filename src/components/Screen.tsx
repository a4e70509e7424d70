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
import type { Palette } from '../constants/palette';
import { useBottomInset } from '../hooks/useBottomInset';
import { useStyles } from '../hooks/useStyles';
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
  const styles = useStyles(createStyles);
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

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    body: { flex: 1 },
    content: {
      flexGrow: 1,
      gap: SPACING.gap,
      paddingTop: SPACING.gap,
      paddingHorizontal: SPACING.gutter,
    },
    footer: {
      // The shadow fades out the content that scrolls behind the footer.
      boxShadow: `0 0 8px 6px ${palette.background}`,
      backgroundColor: palette.background,
      gap: SPACING.small,
      paddingTop: SPACING.small,
      paddingHorizontal: SPACING.gutter,
    },
  });
