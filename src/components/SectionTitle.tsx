import { StyleSheet } from 'react-native';
import { SPACING } from '../constants/layout';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

export function SectionTitle({ title }: { title: string }) {
  const { palette } = useTheme();
  return (
    <AppText
      role="heading"
      variant="section"
      color={palette.accent.main}
      style={styles.title}
    >
      {title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { padding: SPACING.small },
});
