import { SCENE_COLORS } from '@/theme/scenes';
import type { Kind } from '@/types/sound';

import type { Coat } from './coats';
import { drawFan } from './drawings/fan';
import { drawFire } from './drawings/fire';
import { drawForest } from './drawings/forest';
import { drawNight } from './drawings/night';
import { drawNoise } from './drawings/noise';
import { drawOwn } from './drawings/own';
import { drawRain } from './drawings/rain';
import { drawThunder } from './drawings/thunder';
import { drawWater } from './drawings/water';
import { FRAMES, type Frame, type SceneVariant } from './frames';
import { block } from './shapes/outline';

const DRAWINGS: Record<Kind, (frame: Frame) => Coat[]> = {
  rain: drawRain,
  thunder: drawThunder,
  fire: drawFire,
  water: drawWater,
  forest: drawForest,
  night: drawNight,
  fan: drawFan,
  noise: drawNoise,
  own: drawOwn,
};

/** The afterglow lies between these heights in every frame, which keeps the sky above it dark. */
const AFTERGLOW = { top: 140, bottom: 45 };

const drawn: Partial<Record<`${Kind} ${SceneVariant}`, Coat[]>> = {};

/** A scene's coats from back to front, worked out the first time that they are shown. */
export function sceneCoats(kind: Kind, variant: SceneVariant): Coat[] {
  const frame = FRAMES[variant];
  return (drawn[`${kind} ${variant}`] ??= [backdrop(kind, frame), ...DRAWINGS[kind](frame)]);
}

function backdrop(kind: Kind, { left, right, top }: Frame): Coat {
  const offsets = [0, 1 + AFTERGLOW.top / top, 1 + AFTERGLOW.bottom / top];
  const stops = SCENE_COLORS[kind].backdrop.map((color, index) => ({
    offset: offsets[index],
    color,
    opacity: 1,
  }));
  return { path: block([left, top], right - left, -top), paint: { direction: 'down', stops } };
}
