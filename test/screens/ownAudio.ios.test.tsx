import { fireEvent, screen } from 'expo-router/testing-library';

import { createOwnSound } from '@/stores/library';
import {
  addFile,
  addMissingLink,
  closeSheet,
  completeDownload,
  createUserLayer,
  getStoredSound,
  LINK_URL,
  listSavedSounds,
  openSheet,
  previewFile,
} from '@/test/support/ownAudio';
import { aLayer, aMix, aUserSound } from '@/test/support/records';
import { acting, pressButton, renderApp } from '@/test/support/renderApp';

let phone;

// The empty Mixer is the cheapest screen to render under a sheet.
describe('over the Mixer', () => {
  beforeEach(async () => (phone = await renderApp('/mixer')));

  function openSoundSheet(record) {
    phone.stores.sheets.getState().open({ name: 'ownSound', sound: createOwnSound(record) });
  }

  test('acceptance check 8: a denied microphone shows an explanation and a settings link', async () => {
    phone.recorder.isPermitted = false;
    await acting(() => openSheet(phone, 'addAudio'));
    await pressButton(/^Record/);
    expect(screen.getByText(/needs permission to use the microphone/)).toBeOnTheScreen();

    await pressButton('Open settings');
    expect(phone.device.settingsOpened).toBe(1);
  });

  test('the screen stays on only while recording', async () => {
    await acting(() => openSheet(phone, 'record'));
    await pressButton('Start recording');
    expect(phone.device.screenHolds).toBe(1);

    await pressButton('Stop recording');
    expect(phone.device.screenHolds).toBe(0);
  });

  test('closing Preview & Name asks before discarding the audio', async () => {
    await acting(() => previewFile(phone));
    await pressButton('Close');
    expect(phone.openSheets()).toEqual(['preview', 'discard']);
  });

  test('audio added from the sound picker joins the mix by default', async () => {
    await acting(async () => {
      await openSheet(phone, 'addSound');
      await previewFile(phone);
    });
    await pressButton('Save to My Audio');
    expect(phone.draft().layers).toHaveLength(1);
  });

  test('a typed link survives closing the Link sheet', async () => {
    await acting(() => openSheet(phone, 'link'));
    fireEvent.changeText(screen.getByLabelText('Link URL'), LINK_URL);
    await acting(() => closeSheet(phone, 'link'));
    await acting(() => openSheet(phone, 'link'));
    expect(screen.getByLabelText('Link URL')).toHaveDisplayValue(LINK_URL);
  });

  test('a screen reader can trim a saved sound', async () => {
    await acting(async () => openSoundSheet(await addFile(phone)));
    await pressButton(/^Trim/);
    fireEvent(screen.getByLabelText('Trim end'), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    await pressButton('Save');
    expect(listSavedSounds(phone)).toMatchObject([{ trimEndSec: 1.9 }]);
  });

  test('Delete lists the mixes that use the sound before it deletes', async () => {
    await acting(async () => {
      const sound = await addFile(phone);
      const mix = aMix('Late Shift', [createUserLayer(sound)]);
      phone.stores.mixes.setState({ [mix.id]: mix });
      openSoundSheet(sound);
    });
    await pressButton('Delete');
    expect(screen.getByText('Late Shift')).toBeOnTheScreen();

    await pressButton('Delete');
    expect(listSavedSounds(phone)).toEqual([]);
  });

  test('"Play without it" plays the other layers and downloads nothing', async () => {
    await acting(() => {
      const mix = aMix('Shared', [createUserLayer(addMissingLink(phone)), aLayer('drizzle')]);
      return phone.services.playback.playMix(phone.tap(), mix);
    });
    await pressButton('Play without it');
    await acting(() => phone.pass(1));
    expect(phone.audioOutput.heard()).toEqual(['drizzle']);
    expect(phone.downloader.requests).toEqual([]);
  });
});

describe('in the Library', () => {
  beforeEach(async () => (phone = await renderApp()));

  async function searchSounds(query) {
    await pressButton('Search');
    fireEvent.changeText(screen.getByLabelText('Search sounds'), query);
  }

  test('the tile of a missing file opens an explanation', async () => {
    const sound = aUserSound({ status: 'missing' });
    await acting(() => phone.stores.userSounds.setState({ [sound.id]: sound }));
    await searchSounds('recorded');
    await pressButton('Porch');
    expect(screen.getByText(/file is missing from this device/)).toBeOnTheScreen();
  });

  test('the tile of a link sound asks before downloading', async () => {
    let sound;
    await acting(() => (sound = addMissingLink(phone)));
    await searchSounds('link');
    await pressButton('Porch');
    expect(phone.downloader.requests).toEqual([]);

    await pressButton('Download');
    await acting(() => completeDownload(phone));
    expect(getStoredSound(phone, sound).status).toBe('ready');
  });
});
