import type { SyncStore } from '@/ports/syncStore';

/** This platform's private cloud, if it has one. */
export function createPrivateCloud(): SyncStore | null;
