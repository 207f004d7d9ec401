import type { SoundKey, SoundRef } from '@/types/sound';

export function soundKey({ kind, id }: SoundRef): SoundKey {
  return `${kind}:${id}`;
}
