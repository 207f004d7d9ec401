import fc from 'fast-check';

import {
  DRIZZLE_CARD,
  launchSession,
  nativeCallsLanded,
  playingSession,
} from '@/test/support/phoneSession';

const buttonsOf = (phone) => [...phone.controls].filter((name) => name !== 'toggle').sort();

describe('the lock screen', () => {
  test('a launch takes no audio and shows no controls', async () => {
    const { phone, reported } = launchSession();
    await nativeCallsLanded();
    expect(phone).toMatchObject({ holdsAudio: false, card: null, controls: new Set() });
    expect(reported).toEqual([]);
  });

  test('a preview takes the audio and gives it back without a card', async () => {
    const { phone, session } = launchSession();
    const showCard = jest.spyOn(phone, 'showCard');
    expect(await session.claim()).toBe(true);
    expect(phone.holdsAudio).toBe(true);
    await session.release();
    expect(phone.holdsAudio).toBe(false);
    expect(showCard).not.toHaveBeenCalled();
  });

  test('the card follows the title and the state', async () => {
    const { phone, session } = await playingSession();
    expect(phone.card).toMatchObject({ title: 'Drizzle', artist: 'Rain', isPlaying: true });
    await session.show({ title: 'Campfire', subtitle: 'Fire', kind: 'fire', isPlaying: false });
    expect(phone.card).toMatchObject({ title: 'Campfire', artist: 'Fire', isPlaying: false });
  });

  test('it offers play and pause only, also when shown a second time', async () => {
    const { phone, session, reported } = await playingSession();
    expect(buttonsOf(phone)).toEqual(['pause', 'play']);
    await session.release();
    await session.show(DRIZZLE_CARD);
    expect(buttonsOf(phone)).toEqual(['pause', 'play']);
    ['pause', 'nextTrack', 'seekTo', 'play'].forEach((control) => phone.deliver(control));
    expect(reported).toEqual(['remotePause', 'remotePlay']);
  });

  test('a release leaves no card, no command and no hold on the audio', async () => {
    const { phone, session } = await playingSession();
    await session.release();
    expect(phone).toMatchObject({ holdsAudio: false, card: null, controls: new Set() });
  });

  test('a Play that crosses a release is dropped', async () => {
    const { phone, session, reported } = await playingSession();
    const released = session.release();
    phone.press('play');
    await released;
    phone.deliver('play');
    expect(reported).toEqual([]);
  });

  test('a card that fails to hide is an error, but the audio is given back and later calls work', async () => {
    const { phone, session } = await playingSession();
    jest.spyOn(phone.notificationManager, 'hide').mockRejectedValueOnce(new Error('stuck'));
    await expect(session.release()).rejects.toThrow('stuck');
    expect(phone.holdsAudio).toBe(false);
    await session.show(DRIZZLE_CARD);
    expect(buttonsOf(phone)).toEqual(['pause', 'play']);
  });

  test('calls in quick succession end as if each had waited for the last', async () => {
    const calls = fc.array(fc.tuple(fc.constantFrom('claim', 'show', 'release'), fc.boolean()));
    const make = (session, [method, isPlaying], index) =>
      session[method]({ ...DRIZZLE_CARD, title: `Mix ${index}`, isPlaying });

    await fc.assert(
      fc.asyncProperty(calls, fc.infiniteStream(fc.nat(30)), async (sequence, latencies) => {
        const patient = launchSession();
        for (const [index, call] of sequence.entries()) await make(patient.session, call, index);

        const hurried = launchSession();
        hurried.phone.nextLatency = () => latencies.next().value;
        await Promise.all(sequence.map((call, index) => make(hurried.session, call, index)));

        const { card, controls, holdsAudio } = patient.phone;
        expect(hurried.phone).toMatchObject({ card, controls, holdsAudio });
      }),
      { seed: 1, numRuns: 200 },
    );
  });
});

describe('interruptions and outputs', () => {
  test('a call is reported as it begins and ends, and the audio is refused in between', async () => {
    const { phone, session, reported } = await playingSession();
    phone.startCall();
    expect(await session.claim()).toBe(false);
    expect(new Set(reported.splice(0))).toEqual(new Set(['interruptionBegan']));
    phone.endCall();
    expect(await session.claim()).toBe(true);
    expect(reported).toEqual(['interruptionEnded']);
  });

  test('a remote Play does not end the interruption while the call lasts', async () => {
    const { phone, reported } = await playingSession();
    phone.startCall();
    phone.press('play');
    await nativeCallsLanded();
    expect(reported.at(-1)).toBe('remotePlay');
    expect(phone.holdsAudio).toBe(false);
  });

  test('a granted claim ends an interruption whose end was never sent', async () => {
    const { phone, session, reported } = await playingSession();
    phone.startCall();
    await session.release();
    phone.endCall({ unreported: true });
    expect(reported).not.toContain('interruptionEnded');
    await session.claim();
    expect(reported.at(-1)).toBe('interruptionEnded');
  });

  test('a chime that only ducks is not reported', async () => {
    const { phone, reported } = await playingSession();
    phone.chime();
    expect(reported).toEqual([]);
  });

  test('outputs are reported as they come and go, until the listener leaves', async () => {
    const { phone, reported, unsubscribe } = await playingSession();
    phone.plugIn();
    phone.unplug();
    unsubscribe();
    phone.plugIn();
    expect(reported).toEqual(['outputConnected', 'outputDisconnected']);
  });
});
