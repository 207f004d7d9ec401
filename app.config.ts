import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.tinroof';
const DARK_GROUND = '#0a0f1c';
const LIGHT_GROUND = '#f4f5fa';
const DEFAULT_ACCENT = '#4468e0';

export default function describeApp({ projectRoot }: ConfigContext): ExpoConfig {
  // dev/ is a second project root with this same config, and Expo reads paths from the root in use.
  const local = (file: string): string =>
    `./${path.relative(projectRoot, path.join(__dirname, file))}`;
  const image = (name: string): string => local(`assets/images/${name}.png`);

  return {
    name: 'Tinroof',
    slug: 'tinroof',
    scheme: 'tinroof',
    version,
    icon: image('icon'),
    userInterfaceStyle: 'automatic',
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
    },
    android: {
      package: APP_ID,
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        backgroundImage: image('adaptive-background'),
        monochromeImage: image('adaptive-monochrome'),
      },
    },
    web: { output: 'single', favicon: image('favicon') },
    plugins: [
      'expo-router',
      [
        'expo-splash-screen',
        {
          image: image('splash-light'),
          imageWidth: 160,
          backgroundColor: LIGHT_GROUND,
          dark: { image: image('splash'), backgroundColor: DARK_GROUND },
        },
      ],
      'react-native-audio-api',
      ['expo-notifications', { icon: image('notification-icon'), color: DEFAULT_ACCENT }],
    ],
  };
}
