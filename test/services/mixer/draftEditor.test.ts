import { STARTER_MIX } from '@/data/starterMix';
import {
  addSounds,
  addUserSound,
  getSoundIds,
  openStarterMix,
  STARTER_SOUND_IDS,
} from '@/test/support/mixer';
import { launchPhone } from '@/test/support/phone';

const [RAIN_LAYER, THUNDER_LAYER] = STARTER_MIX.layers;
let phone;

beforeEach(async () => {
  phone = await launchPhone();
});

describe('addSound', () => {
  test('adds a short sound as Spaced 5–20 s', () => {
    addSounds(phone, 'owl');
    expect(phone.draft().layers).toMatchObject([
      { mode: 'spaced', spacingMinSec: 5, spacingMaxSec: 20 },
    ]);
  });

  test('adds a long sound as Continuous', () => {
    addSounds(phone, 'drizzle');
    expect(phone.draft().layers).toMatchObject([{ mode: 'continuous' }]);
  });

  test('rejects a sound that is already in the mix', () => {
    addSounds(phone, 'owl', 'owl');
    expect(getSoundIds(phone.draft())).toEqual(['owl']);
    expect(phone.message().text).toBe('Owl is already in this mix.');
  });

  test('rejects a ninth sound', () => {
    openStarterMix(phone);
    addSounds(phone, 'owl', 'drizzle', 'brook', 'box-fan', 'pink-noise');
    expect(phone.draft().layers).toHaveLength(8);
    expect(phone.message().text).toMatch('up to 8 sounds');
  });

  test('opens Unlock for a locked sound', () => {
    addSounds(phone, 'river');
    expect(phone.draft().layers).toEqual([]);
    expect(phone.openSheets()).toEqual(['unlock']);
  });

  test('rejects a user sound whose file is missing', () => {
    expect(addUserSound(phone, { status: 'missing' })).toBe(false);
    expect(phone.message().text).toMatch('Porch is not on this device');
  });
});

describe('changeLayer', () => {
  beforeEach(() => openStarterMix(phone));

  test('marks the draft as edited', () => {
    phone.services.draft.changeLayer(RAIN_LAYER.id, { volume: 10 });
    expect(phone.draft().isEdited).toBe(true);
  });

  test('clears the edited mark when the draft equals its saved mix again', () => {
    phone.services.draft.changeLayer(RAIN_LAYER.id, { volume: 10 });
    phone.services.draft.changeLayer(RAIN_LAYER.id, { volume: RAIN_LAYER.volume });
    expect(phone.draft().isEdited).toBe(false);
  });

  test('survives a restart', async () => {
    phone.services.draft.changeLayer(RAIN_LAYER.id, { volume: 10, x: -1, y: 0 });
    await phone.relaunch();
    expect(phone.draft().layers[0]).toMatchObject({ volume: 10, x: -1, y: 0 });
  });

  test('writes to storage at most five times during a two-second drag', async () => {
    const initialWriteCount = phone.storage.writeCount;
    for (let frame = 0; frame < 120; frame++) {
      phone.services.draft.changeLayer(RAIN_LAYER.id, { x: frame / 200 });
      await phone.pass(1 / 60);
    }
    expect(phone.storage.writeCount - initialWriteCount).toBeLessThanOrEqual(5);
  });
});

describe('Undo after removeLayer', () => {
  test('restores the layer with its settings and index', () => {
    openStarterMix(phone);
    phone.services.draft.removeLayer(THUNDER_LAYER.id);
    expect(phone.draft().layers).toHaveLength(3);
    phone.message().undo();
    expect(phone.draft().layers).toEqual(STARTER_MIX.layers);
  });

  test('reports that the mix has filled up since', () => {
    openStarterMix(phone);
    phone.services.draft.removeLayer(THUNDER_LAYER.id);
    addSounds(phone, 'owl', 'drizzle', 'brook', 'box-fan', 'pink-noise');
    phone.message().undo();
    expect(phone.message().text).toMatch('up to 8 sounds');
  });

  test('is withdrawn when another mix is opened', () => {
    addSounds(phone, 'owl');
    phone.services.draft.removeLayer(phone.draft().layers[0].id);
    openStarterMix(phone);
    expect(phone.message()).toBeNull();
  });
});

describe('an unsaved draft that a tap displaces', () => {
  beforeEach(async () => {
    addSounds(phone, 'owl', 'brook');
    await phone.play('drizzle');
  });

  test('is restored by Undo', () => {
    phone.message().undo();
    expect(getSoundIds(phone.draft())).toEqual(['owl', 'brook']);
  });

  test('can be restored after further taps and a restart', async () => {
    await phone.play('campfire');
    await phone.relaunch();
    phone.services.draft.restoreDisplaced();
    expect(getSoundIds(phone.draft())).toEqual(['owl', 'brook']);
  });

  test('stays silent when restored while paused', async () => {
    phone.services.playback.pause();
    phone.services.draft.restoreDisplaced();
    expect(await phone.heard()).toEqual([]);
  });

  test('swaps with a newer unsaved draft, so that neither is lost', () => {
    openStarterMix(phone);
    addSounds(phone, 'box-fan');
    phone.services.draft.restoreDisplaced();
    expect(getSoundIds(phone.stores.drafts.getState().displaced)).toEqual([
      ...STARTER_SOUND_IDS,
      'box-fan',
    ]);
  });

  test('can be discarded, with Undo', () => {
    phone.services.draft.discardDisplaced();
    expect(phone.stores.drafts.getState().displaced).toBeNull();
    phone.message().undo();
    expect(getSoundIds(phone.stores.drafts.getState().displaced)).toEqual(['owl', 'brook']);
  });
});
