import { decodeAudioData } from '@/test/doubles/audioContext/phoneFiles';
import { disk } from '@/test/doubles/fileSystem';
import {
  createToneSignal,
  createWav,
  readFixture,
  REJECTED_FILES,
  TONE_FILES,
} from '@/test/support/audioFixtures';
import { FAILING_LINKS, startLinkServer, VALID_LINKS } from '@/test/support/linkServer';
import {
  addDocument,
  importDocument,
  launchNativeFilePhone,
  playUserSound,
  renderOutput,
} from '@/test/support/nativeFilePhone';
import { getPreviewSound } from '@/test/support/ownAudio';
import { during } from '@/test/support/samples';
import { findToneDefects } from '@/test/support/toneAnalysis';

let phone;
beforeEach(async () => {
  phone = await launchNativeFilePhone();
  decodeAudioData.mockClear();
});

async function findPlaybackDefects(bytes, durationSec) {
  await playUserSound(phone, await addDocument(phone, bytes));
  const channels = await renderOutput(phone, durationSec);
  return channels.flatMap((channel) => findToneDefects(during(channel, 0.2)));
}

function encodeAiffChunk(type, ...parts) {
  const data = Buffer.concat(parts.map((part) => Buffer.from(part)));
  const size = Buffer.alloc(4);
  size.writeUInt32BE(data.length);
  return Buffer.concat([Buffer.from(type), size, data]);
}

describe.each([...TONE_FILES, 'lossless.m4a', 'mu-law.aiff', '3gp-brand.m4a', 'bare.mp3'])(
  'on a phone, %s',
  (fileName) => {
    test('lasts 1.5 s', async () => {
      const { durationSec } = await importDocument(phone, fileName, readFixture(fileName));
      expect(Math.abs(durationSec - 1.5)).toBeLessThan(0.06);
    });

    test('loops as a clean tone', async () => {
      expect(await findPlaybackDefects(readFixture(fileName), 2)).toEqual([]);
    });
  },
);

test.each(REJECTED_FILES)(
  'on a phone, %s is rejected without decoding',
  async (fileName, expectedMessage) => {
    await importDocument(phone, fileName, readFixture(fileName));
    expect(phone.stores.audioImport.getState().fileError).toMatch(expectedMessage);
    expect(decodeAudioData).not.toHaveBeenCalled();
    expect(disk.files.size).toBe(0);
  },
);

test('a conversion leaves only the WAV file, with no open handle', async () => {
  const { id } = await addDocument(phone, readFixture('tone.caf'));
  expect([...disk.files.keys()]).toEqual([`file:///documents/audio/${id}.wav`]);
  expect(disk.openHandleCount).toBe(0);
});

describe('an aiff with a tag', () => {
  const fixture = readFixture('tone.aiff');
  const common = encodeAiffChunk(
    'COMM',
    fixture.subarray(fixture.indexOf('COMM') + 8).subarray(0, 18),
  );
  const samples = createWav(1.5, createToneSignal(440), { sampleRate: 22_050 })
    .subarray(44)
    .swap16();
  const audio = encodeAiffChunk('SSND', Buffer.alloc(8), samples);
  const tag = encodeAiffChunk('ANNO', 'Annotation'.repeat(50_000));

  test('after its audio does not play the tag', async () => {
    expect(
      await findPlaybackDefects(encodeAiffChunk('FORM', 'AIFF', common, audio, tag), 2),
    ).toEqual([]);
  });

  test('before its audio has no click at the 512 KiB read boundary', async () => {
    expect(
      await findPlaybackDefects(encodeAiffChunk('FORM', 'AIFF', tag, common, audio), 2),
    ).toEqual([]);
  });
});

describe('on a phone, the link', () => {
  let server;
  beforeAll(async () => (server = await startLinkServer()));
  afterAll(() => server.stopServer());

  test.each(VALID_LINKS)('%s opens Preview & Name', async (route, name) => {
    await phone.services.own.importer.importLink(server.resolveUrl(route));
    expect(getPreviewSound(phone)).toMatchObject({ name, durationSec: expect.closeTo(1.5, 1) });
  });

  test.each(FAILING_LINKS)(
    '%s fails, and leaves no file or connection',
    async (route, expectedMessage) => {
      await phone.services.own.importer.importLink(server.resolveUrl(route));
      expect(phone.stores.audioImport.getState().linkError).toBe(expectedMessage);
      expect(disk.files.size).toBe(0);
      await server.waitForDisconnects();
    },
  );
});
