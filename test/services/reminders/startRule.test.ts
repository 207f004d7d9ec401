import { settle } from '@/test/standIns/clock';
import { launchPhone } from '@/test/support/phone';
import { aLayer, aMix, bundled } from '@/test/support/records';
import { createOneTimeTiming, getReminders, saveReminder } from '@/test/support/reminders';
import { muteWarnings } from '@/test/support/muteWarnings';

beforeAll(muteWarnings);

// Each `describe` title is a row of the table in docs/what-starts-sound.md.

let phone;
beforeEach(async () => {
  phone = await launchPhone();
});

/** Saves a weekly reminder for `target`, fires it and returns the notification. */
async function deliverReminder(target = bundled('drizzle')) {
  await saveReminder(phone, target);
  return phone.scheduler.fireNotification();
}

function storeMix(soundIds) {
  const mix = aMix(
    'Evening',
    soundIds.map((id) => aLayer(id)),
  );
  phone.stores.mixes.setState({ [mix.id]: mix });
  return { kind: 'mix', id: mix.id };
}

/** Blocks the storage's `method` until the returned function is called. */
function blockStorage(method) {
  const original = phone.storage[method];
  let unblockStorage;
  const unblocked = new Promise((resolve) => (unblockStorage = resolve));
  phone.storage[method] = (...args) => unblocked.then(() => original(...args));
  return unblockStorage;
}

const getSources = () => [...phone.audioOutput.stages].flatMap(({ sources }) => [...sources]);

describe('a fresh tap on a reminder’s notification', () => {
  test('plays a sound', async () => {
    phone.scheduler.tapNotification(await deliverReminder());
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('replaces the current playback with a mix', async () => {
    await phone.play('white-noise');
    phone.scheduler.tapNotification(await deliverReminder(storeMix(['brook', 'drizzle'])));
    await phone.pass(1);
    expect(await phone.heard()).toEqual(['brook', 'drizzle']);
  });

  test('plays from a cold start after a one-time reminder expired', async () => {
    await saveReminder(phone, bundled('drizzle'), createOneTimeTiming('2027-01-08'));
    await phone.archive.flush();
    phone.kill();
    phone.scheduler.tapNotification(phone.scheduler.advanceToNextFiring());
    await phone.launch();
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('plays the displayed target after the reminder was edited', async () => {
    const notification = await deliverReminder();
    const [reminder] = getReminders(phone);
    await phone.services.reminders.saveReminder(bundled('brook'), reminder, reminder.id);
    phone.scheduler.tapNotification(notification);
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('is invalidated by a pause while it is being persisted', async () => {
    const notification = await deliverReminder();
    const unblockStorage = blockStorage('write');
    phone.scheduler.tapNotification(notification);
    phone.services.playback.pause();
    unblockStorage();
    expect(await phone.heard()).toEqual([]);
  });

  test('expires if the UI takes 10 s to mount', async () => {
    phone.audioOutput.waitForStreamHost = async () => phone.clock.advance(10_000);
    phone.scheduler.tapNotification(await deliverReminder());
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/took too long to open/);
  });

  test.each(['readAll', 'write'])('expires if storage.%s takes 10 s at launch', async (method) => {
    const notification = await deliverReminder();
    await phone.archive.flush();
    phone.kill();
    const unblockStorage = blockStorage(method);
    phone.scheduler.tapNotification(notification);
    const launched = phone.launch();
    await phone.pass(10);
    unblockStorage();
    await launched;
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/took too long to open/);
  });
});

describe('a reminder falls due', () => {
  test('with the app open: nothing starts', async () => {
    await deliverReminder();
    expect(await phone.heard()).toEqual([]);
  });

  test('with the app closed: nothing starts at the next launch', async () => {
    await saveReminder(phone);
    await phone.archive.flush();
    phone.kill();
    phone.scheduler.advanceToNextFiring();
    await phone.launch();
    expect(await phone.heard()).toEqual([]);
  });

  test('during playback: playback continues', async () => {
    await phone.play('brook');
    await deliverReminder();
    expect(await phone.heard()).toEqual(['brook']);
  });
});

describe('the same reminder tap is delivered again', () => {
  let notification;
  beforeEach(async () => {
    notification = await deliverReminder();
    phone.scheduler.tapNotification(notification);
    await settle();
    phone.services.playback.pause();
  });

  test('after a pause: ignored', async () => {
    phone.scheduler.tapNotification(notification);
    expect(await phone.heard()).toEqual([]);
  });

  test('at the next launch: ignored', async () => {
    phone.kill();
    phone.scheduler.tapNotification(notification);
    await phone.launch();
    expect(await phone.heard()).toEqual([]);
  });

  test('after its stored record is corrupted: ignored', async () => {
    phone.storage.entries.set(`tinroof/consumedFirings/${notification.firingId}`, '{');
    await phone.relaunch();
    phone.scheduler.tapNotification(notification);
    expect(await phone.heard()).toEqual([]);
  });

  test('while another sound loads: that sound still starts', async () => {
    void phone.play('brook');
    phone.scheduler.tapNotification(notification);
    expect(await phone.heard()).toEqual(['brook']);
  });

  test('next week’s tap plays', async () => {
    phone.scheduler.tapNotification(phone.scheduler.advanceToNextFiring());
    expect(await phone.heard()).toEqual(['drizzle']);
  });

  test('the history keeps the latest 50 taps', async () => {
    for (let count = 0; count < 60; count++) {
      phone.scheduler.tapNotification(phone.scheduler.fireNotification());
    }
    await phone.relaunch();
    const expected = phone.scheduler.delivered.slice(-50).map(({ firingId }) => firingId);
    expect(Object.keys(phone.stores.consumedFirings.getState())).toEqual(expected);
  });

  test('a tap that cannot be persisted shows a message instead of playing', async () => {
    phone.storage.isFull = true;
    phone.scheduler.tapNotification(phone.scheduler.fireNotification());
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/cannot write to storage/);
  });
});

describe('a reminder is tapped while its target plays', () => {
  test.each([
    ['a sound', () => bundled('drizzle')],
    ['a mix', () => storeMix(['brook', 'drizzle'])],
  ])('%s: no restart', async (_description, createTarget) => {
    phone.scheduler.tapNotification(await deliverReminder(createTarget()));
    await phone.pass(2);
    const [source] = getSources();
    const draft = phone.draft();
    phone.scheduler.tapNotification(phone.scheduler.fireNotification());
    await phone.pass(2);
    expect(getSources()).toContain(source);
    expect(phone.draft()).toBe(draft);
  });
});

describe('a reminder is tapped and its target is', () => {
  test.each([
    ['a locked sound', () => bundled('river')],
    ['a mix with a locked layer', () => storeMix(['drizzle', 'river'])],
  ])('%s: the Unlock sheet opens', async (_description, createTarget) => {
    phone.scheduler.tapNotification(await deliverReminder(createTarget()));
    expect(await phone.heard()).toEqual([]);
    expect(phone.openSheets()).toEqual(['unlock']);
  });

  test('locked, then purchased: nothing starts', async () => {
    phone.scheduler.tapNotification(await deliverReminder(bundled('river')));
    await settle();
    await phone.services.unlock.buy();
    expect(await phone.heard()).toEqual([]);
  });

  test('deleted: a message', async () => {
    const target = storeMix(['drizzle']);
    const notification = await deliverReminder(target);
    phone.services.mixes.remove(target.id);
    phone.scheduler.tapNotification(notification);
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/no longer here/);
  });

  test('an empty mix: a message', async () => {
    phone.scheduler.tapNotification(await deliverReminder(storeMix([])));
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/empty|no sounds/);
  });

  test('undecodable: a message', async () => {
    phone.audioOutput.beforeDecode = () => Promise.reject(new Error('Decoding failed'));
    phone.scheduler.tapNotification(await deliverReminder());
    expect(await phone.heard()).toEqual([]);
    expect(phone.message().text).toMatch(/Drizzle/);
  });
});
