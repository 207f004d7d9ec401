import { getDocumentAsync } from 'expo-document-picker';

import type { FilePicker } from '@/ports/filePicker';

import { writeBlob } from './blobStore';

/** Some operating systems map these extensions to no audio MIME type. */
const ACCEPTED_TYPES = ['audio/*', '.aif', '.aifc', '.aiff', '.caf', '.m4a'];

export const systemFilePicker: FilePicker = {
  async pickAudioFile() {
    const { assets } = await getDocumentAsync({ type: ACCEPTED_TYPES, base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;
    return {
      name: file.name,
      size: file.size,
      // Streaming forces a copy. A File, or a Blob that wraps one, only references the original.
      storeFile: async (fileName) => writeBlob(fileName, await new Response(file.stream()).blob()),
      deleteTemporaryCopy: () => URL.revokeObjectURL(assets[0].uri),
    };
  },
};
