import type { en } from '@/locales/en';
import type { IconName } from '@/theme';
import { CATEGORIES, type Category, type Sound } from '@/types/sound';

import { SOUND_FILES } from './soundFiles';

export interface CatalogueSound extends Sound {
  id: keyof typeof en.sounds;
  icon: IconName;
}

type Entry = Pick<CatalogueSound, 'id' | 'tier' | 'icon'> & { isShort?: true };

const ENTRIES: Record<Category, Entry[]> = {
  rain: [
    { id: 'drizzle', tier: 'free', icon: 'weather-rainy' },
    { id: 'steady-rain', tier: 'free', icon: 'water' },
    { id: 'rain-on-tin', tier: 'free', icon: 'home-roof' },
    { id: 'downpour', tier: 'premium', icon: 'weather-pouring' },
    { id: 'rain-on-glass', tier: 'premium', icon: 'window-closed-variant' },
    { id: 'rain-on-leaves', tier: 'premium', icon: 'leaf' },
    { id: 'rain-on-canvas', tier: 'premium', icon: 'tent' },
    { id: 'gutter-drips', tier: 'premium', icon: 'pipe-leak', isShort: true },
  ],
  thunder: [
    { id: 'distant-storm', tier: 'free', icon: 'weather-lightning' },
    { id: 'passing-storm', tier: 'premium', icon: 'weather-lightning-rainy' },
    { id: 'squall', tier: 'premium', icon: 'weather-windy-variant' },
    { id: 'rolling-thunder', tier: 'free', icon: 'clouds', isShort: true },
    { id: 'thunderclap', tier: 'premium', icon: 'flash', isShort: true },
  ],
  fire: [
    { id: 'campfire', tier: 'free', icon: 'campfire' },
    { id: 'fireplace', tier: 'premium', icon: 'fireplace' },
    { id: 'wood-stove', tier: 'premium', icon: 'stove' },
    { id: 'embers', tier: 'premium', icon: 'fire-circle' },
    { id: 'bonfire', tier: 'premium', icon: 'fire' },
  ],
  water: [
    { id: 'brook', tier: 'free', icon: 'wave' },
    { id: 'ocean-surf', tier: 'free', icon: 'tsunami' },
    { id: 'river', tier: 'premium', icon: 'waves' },
    { id: 'waterfall', tier: 'premium', icon: 'waterfall' },
    { id: 'pebble-shore', tier: 'premium', icon: 'beach' },
    { id: 'lake-shore', tier: 'premium', icon: 'sail-boat' },
    { id: 'fountain', tier: 'premium', icon: 'fountain' },
    { id: 'cave-drips', tier: 'premium', icon: 'water-outline', isShort: true },
  ],
  forest: [
    { id: 'dawn-birds', tier: 'free', icon: 'weather-sunset-up' },
    { id: 'wind-in-pines', tier: 'free', icon: 'pine-tree' },
    { id: 'aspen-leaves', tier: 'premium', icon: 'leaf-maple' },
    { id: 'cicadas', tier: 'premium', icon: 'bee' },
    { id: 'songbird', tier: 'premium', icon: 'bird', isShort: true },
    { id: 'woodpecker', tier: 'premium', icon: 'tree', isShort: true },
    { id: 'cuckoo', tier: 'premium', icon: 'feather', isShort: true },
  ],
  night: [
    { id: 'crickets', tier: 'free', icon: 'grass' },
    { id: 'owl', tier: 'free', icon: 'owl', isShort: true },
    { id: 'katydids', tier: 'premium', icon: 'bug-outline' },
    { id: 'frog-pond', tier: 'premium', icon: 'spa' },
    { id: 'night-wind', tier: 'premium', icon: 'weather-windy' },
  ],
  fan: [
    { id: 'box-fan', tier: 'free', icon: 'fan' },
    { id: 'ceiling-fan', tier: 'premium', icon: 'ceiling-fan' },
    { id: 'desk-fan', tier: 'premium', icon: 'pinwheel' },
    { id: 'window-unit', tier: 'premium', icon: 'air-conditioner' },
    { id: 'extractor-hood', tier: 'premium', icon: 'hvac' },
    { id: 'air-purifier', tier: 'premium', icon: 'air-purifier' },
  ],
  noise: [
    { id: 'white-noise', tier: 'free', icon: 'grain' },
    { id: 'pink-noise', tier: 'free', icon: 'waveform' },
    { id: 'brown-noise', tier: 'free', icon: 'sine-wave' },
    { id: 'green-noise', tier: 'premium', icon: 'chart-bell-curve' },
  ],
};

/** The bundled sounds, in the order that the Library shows. */
export const CATALOGUE: CatalogueSound[] = CATEGORIES.flatMap((category) =>
  ENTRIES[category].map((entry) => ({
    category,
    isShort: false,
    ...entry,
    ...SOUND_FILES[entry.id],
  })),
);

export const PREMIUM_SOUNDS = CATALOGUE.filter((sound) => sound.tier === 'premium');
