import { randomUUID } from 'node:crypto';

import { soloLayer } from '@/rules/layers';

const STAMP = '2027-01-01T00:00:00.000Z';
const stamped = () => ({ id: randomUUID(), updatedAt: STAMP, deletedAt: null });

export const UNLOCKED = { premiumUnlocked: true, transactionId: 'paid', verifiedAt: STAMP };

export const bundled = (id) => ({ kind: 'bundled', id });

/** A layer of a `SoundRef`, or of a bundled sound's id. */
export const aLayer = (sound, fields = {}) => ({
  ...soloLayer(randomUUID(), typeof sound === 'string' ? bundled(sound) : sound),
  ...fields,
});

export const aMix = (name, layers, fields = {}) => ({
  ...stamped(),
  name,
  layers,
  isStarter: false,
  ...fields,
});

export const aUserSound = (fields = {}) => ({
  ...stamped(),
  name: 'Porch',
  origin: 'recorded',
  sourceUrl: null,
  localPath: 'porch.m4a',
  status: 'ready',
  durationSec: 10,
  trimStartSec: 0,
  trimEndSec: 10,
  createdAt: STAMP,
  ...fields,
});
