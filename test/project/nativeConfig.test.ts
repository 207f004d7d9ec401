import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import plist from '@expo/plist';
import { XML } from 'expo/config-plugins';

const ROOT = path.resolve(__dirname, '../..');
const IMAGES_DIRECTORY = path.join(ROOT, 'assets/images');
const GENERATION_TIMEOUT_MS = 300_000;

let project;
let appManifest;
let libraryManifests;
let linked;

const inProject = (file) => path.join(project, file);
const readText = (file) => fs.readFileSync(inProject(file), 'utf8');
const readPlist = (file) => plist.parse(readText(`ios/Tinroof/${file}`));
const readResource = (file) => XML.parseXMLAsync(readText(`android/app/src/main/res/${file}.xml`));
const nameOf = (element) => element.$['android:name'];
const servicesOf = (manifest) => manifest.application?.[0].service ?? [];

function runPackageBinary(cwd, commandLine) {
  const [binaryName, ...args] = commandLine.split(' ');
  return execFileSync(path.join(ROOT, 'node_modules/.bin', binaryName), args, {
    cwd,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_IMAGE_UTILS_NO_SHARP: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

const queryAutolinking = (query) =>
  JSON.parse(runPackageBinary(ROOT, `expo-modules-autolinking ${query} --json`));

async function readManifest(sourceDir) {
  const file = path.join(sourceDir, 'src/main/AndroidManifest.xml');
  return (await XML.readXMLAsync({ path: file, fallback: '<manifest />' })).manifest;
}

beforeAll(async () => {
  project = fs.mkdtempSync(path.join(os.tmpdir(), 'tinroof-native-'));
  for (const entry of ['app.config.ts', 'package.json', 'plugins']) {
    fs.cpSync(path.join(ROOT, entry), inProject(entry), { recursive: true });
  }
  // Prebuild resizes each image for every density, which is slow at 1024 pixels.
  for (const fileName of fs.readdirSync(IMAGES_DIRECTORY)) {
    fs.cpSync(path.join(IMAGES_DIRECTORY, 'favicon.png'), inProject(`assets/images/${fileName}`));
  }
  fs.symlinkSync(path.join(ROOT, 'node_modules'), inProject('node_modules'));
  runPackageBinary(project, 'expo prebuild --no-install');

  linked = {
    apple: queryAutolinking('resolve -p apple').modules,
    android: [
      ...queryAutolinking('resolve -p android').modules.flatMap(({ projects }) => projects ?? []),
      ...Object.values(queryAutolinking('react-native-config -p android').dependencies).flatMap(
        ({ platforms }) => platforms.android ?? [],
      ),
    ],
  };
  appManifest = await readManifest(inProject('android/app'));
  libraryManifests = await Promise.all(
    linked.android.map(({ sourceDir }) => readManifest(sourceDir)),
  );
}, GENERATION_TIMEOUT_MS);

afterAll(() => fs.rmSync(project, { recursive: true }));

describe('the generated iOS project', () => {
  test('runs in the background for audio and nothing else', () => {
    expect(readPlist('Info.plist').UIBackgroundModes).toEqual(['audio']);
  });

  test('is entitled to the iCloud key-value store, and not to push or iCloud Drive', () => {
    expect(readPlist('Tinroof.entitlements')).toEqual({
      'com.apple.developer.ubiquity-kvstore-identifier':
        '$(TeamIdentifierPrefix)$(CFBundleIdentifier)',
    });
  });

  test('asks only for the microphone, and says why', () => {
    // The dev launcher removes its own text from a release build.
    const reasons = Object.entries(readPlist('Info.plist')).filter(
      ([key, text]) => key.endsWith('UsageDescription') && !text.startsWith('Expo Dev Launcher'),
    );
    expect(reasons).toEqual([
      ['NSMicrophoneUsageDescription', expect.stringContaining('while you record')],
    ]);
  });

  test('allows http: links, with no narrower key that would cancel that', () => {
    expect(readPlist('Info.plist').NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: true,
    });
  });

  test('follows the theme from the splash screen on', () => {
    expect(readPlist('Info.plist').UIUserInterfaceStyle).toBe('Automatic');
    expect(
      fs.readdirSync(inProject('ios/Tinroof/Images.xcassets/SplashScreenLogo.imageset')),
    ).toEqual(expect.arrayContaining(['image.png', 'dark_image.png']));
  });
});

describe('the generated Android project, with the manifests of its npm packages', () => {
  test('has the permissions that Tinroof uses and no others', () => {
    const asked = [appManifest, ...libraryManifests].flatMap(
      (manifest) => manifest['uses-permission'] ?? [],
    );
    const blocked = asked.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
    const merged = new Set(asked.map(nameOf).filter((name) => !blocked.includes(name)));

    expect([...merged].sort()).toEqual([
      'android.permission.ACCESS_NETWORK_STATE',
      'android.permission.FOREGROUND_SERVICE',
      'android.permission.FOREGROUND_SERVICE_MEDIA_PLAYBACK',
      'android.permission.INTERNET',
      'android.permission.MODIFY_AUDIO_SETTINGS',
      'android.permission.POST_NOTIFICATIONS',
      'android.permission.RECEIVE_BOOT_COMPLETED',
      'android.permission.RECORD_AUDIO',
      'android.permission.SCHEDULE_EXACT_ALARM',
      'android.permission.VIBRATE',
      'com.android.vending.BILLING',
    ]);
  });

  test('has one foreground service, for media, which outlives a swipe to report it', () => {
    const services = [appManifest, ...libraryManifests].flatMap(servicesOf).map(({ $ }) => $);
    expect(services.filter((service) => service['android:foregroundServiceType'])).toEqual([
      {
        'android:name': 'com.swmansion.audioapi.system.CentralizedForegroundService',
        'android:foregroundServiceType': 'mediaPlayback',
        'android:stopWithTask': 'false',
      },
    ]);
  });

  test('backs up and transfers the sync snapshot alone, under both sets of rules', async () => {
    const application = appManifest.application[0].$;
    const rulesIn = (attribute) => readResource(application[attribute].replace('@', ''));
    const snapshotOnly = { include: [{ $: { domain: 'file', path: 'sync-snapshot.json' } }] };

    expect(application['android:allowBackup']).toBe('true');
    expect(await rulesIn('android:fullBackupContent')).toEqual({
      'full-backup-content': snapshotOnly,
    });
    expect(await rulesIn('android:dataExtractionRules')).toEqual({
      'data-extraction-rules': {
        'cloud-backup': [snapshotOnly],
        'device-transfer': [snapshotOnly],
      },
    });
  });

  test('allows http: links', () => {
    expect(appManifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('has the icon that reminders and the patched playback notification name', () => {
    expect(fs.readdirSync(inProject('android/app/src/main/res/drawable-xhdpi'))).toContain(
      'notification_icon.png',
    );
  });

  test.each([
    ['values', '#f4f5fa'],
    ['values-night', '#0a0f1c'],
  ])('has a splash ground in %s', async (folder, color) => {
    const { resources } = await readResource(`${folder}/colors`);
    expect(resources.color).toContainEqual({ $: { name: 'splashscreen_background' }, _: color });
  });
});

test('our native module is linked on both platforms', () => {
  expect(linked.apple.flatMap(({ modules }) => modules)).toContainEqual(
    expect.objectContaining({ class: 'TinroofSystemModule' }),
  );
  expect(linked.android.flatMap(({ modules }) => modules ?? [])).toContainEqual(
    expect.objectContaining({ classifier: 'app.tinroof.system.TinroofSystemModule' }),
  );
});

test.each(['ios/Podfile', 'android/gradle.properties'])(
  '%s leaves the m4a and Ogg Vorbis decoders in',
  (file) => {
    expect(readText(file)).not.toMatch(/disable_?audioapi/i);
  },
);
