import { Asset } from 'expo-asset';

import type { Kind } from '@/types/sound';

const ARTWORK: Record<Kind, number> = {
  rain: require('@/assets/images/artwork/rain.jpg'),
  thunder: require('@/assets/images/artwork/thunder.jpg'),
  fire: require('@/assets/images/artwork/fire.jpg'),
  water: require('@/assets/images/artwork/water.jpg'),
  forest: require('@/assets/images/artwork/forest.jpg'),
  night: require('@/assets/images/artwork/night.jpg'),
  fan: require('@/assets/images/artwork/fan.jpg'),
  noise: require('@/assets/images/artwork/noise.jpg'),
  own: require('@/assets/images/artwork/own.jpg'),
};

/** Where the lock screen's picture for a kind of sound is. */
export function artworkUri(kind: Kind): string {
  return Asset.fromModule(ARTWORK[kind]).uri;
}
