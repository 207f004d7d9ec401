import fan from '@/assets/sounds/fan.json';
import fire from '@/assets/sounds/fire.json';
import forest from '@/assets/sounds/forest.json';
import night from '@/assets/sounds/night.json';
import noise from '@/assets/sounds/noise.json';
import rain from '@/assets/sounds/rain.json';
import thunder from '@/assets/sounds/thunder.json';
import water from '@/assets/sounds/water.json';
import type { SoundFiles } from '@/types/sound';

/** What `npm run sounds:render` wrote, by sound id. */
export const SOUND_FILES: Record<string, SoundFiles> = {
  ...rain,
  ...thunder,
  ...fire,
  ...water,
  ...forest,
  ...night,
  ...fan,
  ...noise,
};
