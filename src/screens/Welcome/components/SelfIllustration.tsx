import EyeOff from 'lucide-react-native/icons/eye-off';
import Heart from 'lucide-react-native/icons/heart';
import UserRound from 'lucide-react-native/icons/user-round';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/IconTile';
import { RING_SIZE } from '../../../components/ProgressRing';
import { RADIUS } from '../../../constants/layout';
import type { Palette } from '../../../constants/palette';
import { useStyles } from '../../../hooks/useStyles';

/** One person on their own phone. */
export function SelfIllustration() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.disc}>
      <View style={styles.phone}>
        <View style={styles.camera} />
        <IconTile
          icon={UserRound}
          tone="extra"
          size={60}
          style={styles.avatar}
        />
        <View style={styles.homeIndicator} />
      </View>
      <IconTile
        icon={EyeOff}
        size={60}
        style={[styles.tile, styles.leftTile]}
      />
      <IconTile
        icon={Heart}
        tone="paused"
        size={60}
        style={[styles.tile, styles.rightTile]}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    disc: {
      width: RING_SIZE,
      height: RING_SIZE,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: RADIUS.pill,
      backgroundColor: palette.extra.container,
    },
    phone: {
      width: 104,
      height: 176,
      alignItems: 'center',
      justifyContent: 'space-between',
      paddingVertical: 9,
      borderRadius: 26,
      borderWidth: 5,
      borderColor: palette.extra.main,
      backgroundColor: palette.surface,
    },
    camera: {
      width: 30,
      height: 9,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.extra.main,
    },
    avatar: { borderRadius: RADIUS.pill },
    homeIndicator: {
      width: 38,
      height: 4,
      borderRadius: RADIUS.pill,
      backgroundColor: palette.border,
    },
    tile: {
      position: 'absolute',
      borderWidth: 3,
      borderColor: palette.surface,
    },
    leftTile: { top: 42, left: 14, transform: [{ rotate: '-12deg' }] },
    rightTile: { right: 14, bottom: 42, transform: [{ rotate: '12deg' }] },
  });
