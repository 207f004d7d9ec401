import { Platform } from 'react-native';

import { disk } from './fileSystem';

let nextAsset = null;

/** Sets the next result. Its URI is a temporary copy on iOS, and the original on Android. */
export function selectDocument(name, bytes) {
  const uri = `${Platform.OS === 'ios' ? 'file:///tmp/Inbox' : 'content://documents'}/${name}`;
  disk.files.set(uri, bytes);
  nextAsset = { name, uri, size: bytes.length };
  return uri;
}

/** A double of expo-document-picker. */
export async function getDocumentAsync({ copyToCacheDirectory = true }) {
  const asset = nextAsset;
  nextAsset = null;
  if (!asset) return { canceled: true, assets: null };
  if (copyToCacheDirectory)
    disk.files.set(`file:///cache/${asset.name}`, disk.files.get(asset.uri));
  return { canceled: false, assets: [asset] };
}
