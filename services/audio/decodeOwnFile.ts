import type { AudioDecoder } from '@/ports/audioOutput';
import { type Channels, getChannels, removePadding } from '@/rules/own/samples';

/** Decodes `localPath` without encoder padding, so that a synced trim matches on every platform. */
export async function decodeOwnFile(decoder: AudioDecoder, localPath: string): Promise<Channels> {
  const channels = getChannels(await decoder.decode({ localPath }));
  return localPath.endsWith('.wav') ? channels : removePadding(channels);
}
