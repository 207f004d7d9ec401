import { File, Paths } from 'expo-file-system';

import { systemClock } from '@/platform/clock';
import { SyncError, type SyncStore } from '@/ports/syncStore';
import { encodeSnapshot } from '@/rules/sync/encode';

import { type CloudEntry, createCachingDecoder } from './decoder';

/** Must match the path that plugins/withSnapshotBackup.ts includes in the backup rules. */
const FILE_NAME = 'sync-snapshot.json';

/** A file that Android backs up to the Google account, and restores when the app is installed. */
export function createPrivateCloud(): SyncStore {
  const file = new File(Paths.document, FILE_NAME);
  const decodeEntries = createCachingDecoder();

  async function readEntry(): Promise<CloudEntry> {
    const [entry] = decodeEntries({ [FILE_NAME]: file.exists ? await file.text() : '' });
    return entry;
  }

  return {
    kind: 'backup',
    async read() {
      const { snapshot, isNewerFormat } = await readEntry();
      return { ...snapshot, hasNewerFormat: isNewerFormat };
    },
    async write(snapshot) {
      if ((await readEntry()).isNewerFormat) throw new SyncError('newerVersion');
      // Write, then move, so that a partial file is never backed up.
      const temporaryFile = new File(Paths.document, `${FILE_NAME}.tmp`);
      temporaryFile.write(encodeSnapshot(snapshot, systemClock.now()));
      await temporaryFile.move(file, { overwrite: true });
    },
    async erase() {
      if (file.exists && !(await readEntry()).isNewerFormat) file.delete();
    },
    // The system changes the file only before the first launch.
    onChange: () => () => undefined,
  };
}
