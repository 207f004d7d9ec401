import path from 'node:path';

import type { ConfigContext, ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_ID = 'app.tinroof';
const DARK_GROUND = '#0a0f1c';
const LIGHT_GROUND = '#f4f5fa';
const DEFAULT_ACCENT = '#4468e0';
const MICROPHONE_REASON =
  'Tinroof uses the microphone only while you record a sound. Recordings stay on this device.';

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
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: DEFAULT_ACCENT,
    experiments: { typedRoutes: true },
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // A link may be http:. iOS ignores this key if a narrower one stands beside it.
      infoPlist: { NSAppTransportSecurity: { NSAllowsArbitraryLoads: true } },
      // Set here because react-native-cloud-storage's plugin also adds a public iCloud Drive folder.
      entitlements: {
        'com.apple.developer.ubiquity-kvstore-identifier':
          '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
      },
    },
    android: {
      package: APP_ID,
      allowBackup: true,
      permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
      adaptiveIcon: {
        foregroundImage: image('adaptive-icon'),
        backgroundImage: image('adaptive-background'),
        monochromeImage: image('adaptive-monochrome'),
      },
    },
    // Expo resolves a relative favicon path against the working directory, not the project root.
    web: { output: 'single', favicon: path.join(__dirname, 'assets/images/favicon.png') },
    plugins: [
      ['expo-router', { sitemap: false }],
      [
        'expo-splash-screen',
        {
          image: image('splash-light'),
          imageWidth: 200,
          backgroundColor: LIGHT_GROUND,
          dark: { image: image('splash'), backgroundColor: DARK_GROUND },
        },
      ],
      // The service has to outlive a swipe of the app to report it. The app then stops it.
      ['react-native-audio-api', { androidFSStopWithTask: false }],
      // It only records. Its background playback would add a second media service.
      ['expo-audio', { microphonePermission: MICROPHONE_REASON, enableBackgroundPlayback: false }],
      // A plugin's changes are made after those of the plugins listed below it.
      local('plugins/withoutPush.ts'),
      ['expo-notifications', { icon: image('notification-icon'), color: DEFAULT_ACCENT }],
      'expo-iap',
      // With it, a change of language does not restart the Android activity.
      'expo-localization',
      ['expo-build-properties', { android: { usesCleartextTraffic: true } }],
      local('plugins/withSnapshotBackup.ts'),
      local('plugins/withoutUnusedPermissions.ts'),
    ],
  };
}
