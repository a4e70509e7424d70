import Bot from 'lucide-react-native/icons/bot';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../constants/layout';
import type { Palette } from '../constants/palette';
import { useStyles } from '../hooks/useStyles';
import { IconTile } from './IconTile';

const TILE_SIZE = 74;

export function AppsIllustration() {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.row}>
      <IconTile
        icon={Sparkles}
        tone="extra"
        size={TILE_SIZE}
        style={[styles.tile, styles.leftTile]}
      />
      <IconTile
        icon={MessageCircle}
        size={TILE_SIZE}
        style={[styles.tile, styles.middleTile]}
      />
      <IconTile
        icon={Bot}
        tone="paused"
        size={TILE_SIZE}
        style={[styles.tile, styles.rightTile]}
      />
    </View>
  );
}

const createStyles = (palette: Palette) =>
  StyleSheet.create({
    row: {
      flexDirection: 'row',
      justifyContent: 'center',
      paddingVertical: SPACING.gap,
    },
    tile: { borderWidth: 3, borderColor: palette.surface },
    leftTile: { transform: [{ translateY: 8 }, { rotate: '-10deg' }] },
    middleTile: { zIndex: 1, marginHorizontal: -SPACING.small },
    rightTile: { transform: [{ translateY: 8 }, { rotate: '10deg' }] },
  });
