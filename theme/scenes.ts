import type { Kind } from '@/types/sound';

interface SceneColors {
  /** From the top of the picture to the horizon. White text must read on the first two. */
  backdrop: readonly [string, string, string];
  /** The nearest silhouettes, and the plain ground under the player's controls. */
  ground: string;
  [part: string]: unknown;
}

/** The scenes' colours, the same in both themes. A list is a gradient from top to bottom. */
export const SCENE_COLORS = {
  rain: {
    backdrop: ['#0c1730', '#234a74', '#6b9cbd'],
    ground: '#0a1322',
    hills: ['#33608a', '#6493b4', '#4a789d'],
    farPines: ['#2a5077', '#44719a'],
    nearPines: ['#16304f', '#214266'],
    pond: '#3f6d96',
    walls: '#111c30',
    tin: ['#a9c6df', '#5f84a9'],
    drops: '#d3e6f7',
    lamplight: '#ff9f45',
    window: '#ffd58f',
  },
  thunder: {
    backdrop: ['#0f0d24', '#2c2658', '#6f5ca6'],
    ground: '#0d0b1d',
    farCloud: ['#221d48', '#4b3f88'],
    midCloud: ['#1a163a', '#3d3374'],
    nearCloud: ['#13102c', '#2a2356'],
    hills: ['#3f3474', '#2a2254'],
    field: '#231c48',
    flash: '#cdbcff',
    bolt: '#fffaf0',
  },
  fire: {
    backdrop: ['#150d24', '#4d2143', '#e0784a'],
    ground: '#170c1a',
    stars: '#ffe6d6',
    mountains: ['#54264a', '#843c4e', '#a34d4c'],
    pines: '#381a36',
    firelight: '#ff8a3c',
    tent: ['#c96a45', '#f7ae66'],
    tentShade: '#6e3036',
    flame: ['#ff6a35', '#ffb347'],
    heart: ['#ffd978', '#fff8dc'],
    logs: '#4a1f1c',
    sparks: '#ffcf85',
  },
  water: {
    backdrop: ['#07182b', '#104a63', '#7cc2b6'],
    ground: '#061622',
    moon: '#f8f3da',
    moonlight: '#c9f2e2',
    sea: ['#2f8a9a', '#1b677f'],
    farSwell: ['#1a667e', '#0d3d58'],
    nearSwell: ['#114a66', '#092a41'],
    rock: '#0a293c',
    tower: ['#f1ecd6', '#86b2b8'],
    lamp: '#ffd98f',
  },
  forest: {
    backdrop: ['#061719', '#17483f', '#5c9f78'],
    ground: '#061412',
    sunlight: '#f6f0b0',
    farPines: '#2b6b57',
    midPines: ['#0e332e', '#1f5846'],
    meadow: ['#4c8c62', '#173f33'],
  },
  night: {
    backdrop: ['#080b22', '#1d2559', '#4f5596'],
    ground: '#080a1b',
    stars: '#eef0ff',
    moon: ['#fff6d2', '#f0cb78'],
    moonlight: '#f3d98a',
    craters: '#cf9f4e',
    farHills: ['#2c3370', '#3b4280'],
    nearHills: ['#1a1f4e', '#20265a'],
    fireflies: '#f2f09a',
  },
  fan: {
    backdrop: ['#0d121e', '#1c2538', '#28334a'],
    ground: '#0b0f1a',
    spill: '#8f9fc8',
    dusk: ['#41598c', '#8e97bb', '#f0bfa4', '#ffd9a0'],
    rooftops: '#565d88',
    lights: '#fff0c9',
    casement: '#131a2b',
    curtains: '#d5def2',
    vanes: '#26334f',
    brass: '#e8b877',
  },
  noise: {
    backdrop: ['#170e26', '#4f2555', '#cf6f96'],
    ground: '#160b19',
    light: '#ffe3ee',
    haze: '#ffa9bf',
    sun: ['#fff6ee', '#ffb3b8'],
    waves: [
      ['#e5a2bf', '#a2527f', '#a2527f'],
      ['#bd6594', '#7a3768', '#7a3768'],
      ['#86406f', '#4f2349', '#4f2349'],
      ['#55283f', '#2a1426'],
    ],
  },
  own: {
    backdrop: ['#090f28', '#18296a', '#3f62bd'],
    ground: '#080d20',
    stars: '#e8eeff',
    aurora: '#6fe0e0',
    bars: '#b4f7e6',
    mountains: '#223a85',
    lake: ['#4a86c4', '#16266a'],
    headphones: '#ff9468',
  },
} as const satisfies Record<Kind, SceneColors>;
