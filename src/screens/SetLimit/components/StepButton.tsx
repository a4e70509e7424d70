import type { LucideIcon } from 'lucide-react-native';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { Touchable } from '../../../components/Touchable';
import { RADIUS } from '../../../constants/layout';

const REPEAT_DELAY_MS = 350;
const REPEAT_INTERVAL_MS = 90;

interface Props {
  icon: LucideIcon;
  label: string;
  /** VoiceOver reads it after each step. */
  valueText: string;
  disabled: boolean;
  onStep: () => void;
}

/** Steps once on a tap, and repeatedly while held. */
export function StepButton({
  icon,
  label,
  valueText,
  disabled,
  onStep,
}: Props) {
  const [isRepeating, setIsRepeating] = useState(false);
  const repeatStep = useEffectEvent(() =>
    disabled ? setIsRepeating(false) : onStep(),
  );

  useEffect(() => {
    if (isRepeating) {
      const interval = setInterval(() => repeatStep(), REPEAT_INTERVAL_MS);
      return () => clearInterval(interval);
    }
  }, [isRepeating]);

  function startRepeating() {
    onStep();
    setIsRepeating(true);
  }

  return (
    <Touchable
      aria-label={label}
      aria-valuetext={valueText}
      disabled={disabled}
      delayLongPress={REPEAT_DELAY_MS}
      onPress={onStep}
      onLongPress={startRepeating}
      onPressOut={() => setIsRepeating(false)}
    >
      <IconTile icon={icon} size={58} style={styles.tile} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { borderRadius: RADIUS.pill },
});
