import { Asset } from 'expo-asset';

const SOUND_MODULES = require.context('../../assets/sounds', true, /\.ogg$/);

export function bundledAsset(assetPath: string): Asset {
  return Asset.fromModule(SOUND_MODULES(`./${assetPath}`));
}
