import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Palette, Tone } from '../constants/palette';
import { useStyles } from '../hooks/useStyles';
import { BackgroundGradient } from './BackgroundGradient';

export interface ScreenFrameProps extends PropsWithChildren {
  tone?: Tone;
  /** iOS presents a sheet below the status bar, so it needs no top inset. */
  isSheet?: boolean;
}

/** The background and the top inset. Use `Screen` unless the content brings its own scroll view. */
export function ScreenFrame({
  tone = 'accent',
  isSheet,
  children,
}: ScreenFrameProps) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, !isSheet && { paddingTop: insets.top }]}>
      <BackgroundGradient tone={tone} />
      {children}
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    frame: { flex: 1, backgroundColor: palette.background },
  });
