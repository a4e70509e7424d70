import type { LucideIcon } from 'lucide-react-native';
import { Image, StyleSheet, View } from 'react-native';

const CORNER_RADIUS_RATIO = 0.235;

export interface AppArtwork {
  Icon: LucideIcon;
  color: string;
}

function getIconShape(size: number) {
  return {
    width: size,
    height: size,
    borderRadius: size * CORNER_RADIUS_RATIO,
  };
}

export function AppIcon({
  artwork,
  size,
}: {
  artwork: AppArtwork;
  size: number;
}) {
  return (
    <View
      style={[
        styles.tile,
        getIconShape(size),
        { backgroundColor: artwork.color },
      ]}
    >
      <artwork.Icon size={size * 0.6} color="#FFFFFF" />
    </View>
  );
}

export function TilmorrowIcon({ size }: { size: number }) {
  return (
    <Image
      source={require('../../src/assets/images/app-icon.png')}
      style={getIconShape(size)}
    />
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
