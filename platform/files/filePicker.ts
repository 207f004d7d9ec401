import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { Platform } from 'react-native';

import type { FilePicker } from '@/ports/filePicker';

import { deleteEntry, getAudioFile } from './audioFiles';

/** Android has no MIME type for caf. */
const MIME_TYPES = ['audio/*', 'application/octet-stream'];

export const systemFilePicker: FilePicker = {
  async pickAudioFile() {
    // `copyToCacheDirectory` would read the file before its size is checked.
    const { assets } = await getDocumentAsync({ type: MIME_TYPES, copyToCacheDirectory: false });
    if (!assets) return null;
    const [{ name, size = null, uri }] = assets;
    return {
      name,
      size,
      storeFile: (fileName) => new File(uri).copy(getAudioFile(fileName)),
      deleteTemporaryCopy() {
        // `uri` is a temporary copy on iOS, and the user's original on Android.
        if (Platform.OS === 'ios') deleteEntry(new File(uri));
      },
    };
  },
};
