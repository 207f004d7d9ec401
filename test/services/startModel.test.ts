import { findFault } from '@/test/support/model/run';
import { muteWarnings } from '@/test/support/muteWarnings';

beforeAll(muteWarnings);

const SEQUENCES = 500;

test('sound follows every valid tap on something playable, and nothing else', async () => {
  expect(await findFault(SEQUENCES)).toBeNull();
});

describe('the model catches a planted fault', () => {
  test('resuming after a call', async () => {
    const fault = await findFault(SEQUENCES, ({ audioSession, services, stores, tap }) =>
      audioSession.onEvent((event) => {
        const wasInterrupted = stores.playback.getState().pauseReason === 'interrupted';
        if (event === 'interruptionEnded' && wasInterrupted) services.playback.resume(tap());
      }),
    );
    expect(fault).toMatch(/^Sound without a tap, after call/);
  });

  test('a replayed tap', async () => {
    const fault = await findFault(SEQUENCES, ({ stores }) => {
      stores.consumedFirings.setState = () => {};
    });
    expect(fault).toMatch(/^Sound without a tap, after replayReminderTap/);
  });

  test('a load that finishes after a pause', async () => {
    const fault = await findFault(SEQUENCES, ({ services: { playback }, stores }) => {
      const { pause } = playback;
      playback.pause = () => stores.playback.getState().sounding && pause();
    });
    expect(fault).toMatch(/^Sound without a tap, after loadFinishes/);
  });
});
