import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import type { Kind } from '@/types/sound';

const BANNERS: Record<Kind, number> = {
  rain: require('@/assets/images/banners/rain.jpg'),
  thunder: require('@/assets/images/banners/thunder.jpg'),
  fire: require('@/assets/images/banners/fire.jpg'),
  water: require('@/assets/images/banners/water.jpg'),
  forest: require('@/assets/images/banners/forest.jpg'),
  night: require('@/assets/images/banners/night.jpg'),
  fan: require('@/assets/images/banners/fan.jpg'),
  noise: require('@/assets/images/banners/noise.jpg'),
  own: require('@/assets/images/banners/own.jpg'),
};

/**
 * A scene's banner as `npm run images:render` rasterized it. It fills its parent. Lists use it,
 * because mounting the SVG takes longer than a frame.
 */
export function BannerImage({ kind }: { kind: Kind }): ReactElement {
  return <Image aria-hidden source={BANNERS[kind]} fadeDuration={0} style={styles.image} />;
}

const styles = StyleSheet.create({
  image: { position: 'absolute', width: '100%', height: '100%' },
});
