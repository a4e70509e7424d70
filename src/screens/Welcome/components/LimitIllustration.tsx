import MessagesSquare from 'lucide-react-native/icons/messages-square';
import { ProgressRing } from '../../../components/ProgressRing';
import { useTheme } from '../../../context/ThemeContext';
import { useEasedValue } from '../../../hooks/useEasedValue';

export function LimitIllustration() {
  const { palette } = useTheme();
  const progress = useEasedValue(0.72);
  return (
    <ProgressRing progress={progress} tone="accent">
      <MessagesSquare size={80} strokeWidth={1.5} color={palette.accent.main} />
    </ProgressRing>
  );
}
