import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Palette } from '../constants/palette';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useStyles } from '../hooks/useStyles';
import { IconTile } from './IconTile';
import { Screen } from './Screen';
import { ScreenTitle } from './ScreenTitle';

interface Props extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  lead: string;
  header?: ReactNode;
  footer: ReactNode;
}

/** A whole screen that names a problem, with the ways out of it in `footer`. */
export function ProblemScreen({
  icon,
  title,
  lead,
  header,
  footer,
  children,
}: Props) {
  const styles = useStyles(createStyles);
  useAnnouncement(`${title}. ${lead}`);
  return (
    <Screen
      tone="paused"
      header={header}
      footer={footer}
      contentStyle={styles.content}
    >
      <IconTile icon={icon} tone="paused" size={96} style={styles.icon} />
      <ScreenTitle title={title} lead={lead} centered />
      {children}
    </Screen>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    content: { justifyContent: 'center' },
    icon: {
      alignSelf: 'center',
      backgroundColor: palette.surface,
      boxShadow: `0 8px 24px ${palette.shadow}`,
    },
  });
