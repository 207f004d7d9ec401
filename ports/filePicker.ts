import type { Bytes } from '@/types/units';

import type { ExternalFile } from './audioDirectory';

interface PickedFile extends ExternalFile {
  name: string;
  /** Null if the document provider reports no size. */
  size: Bytes | null;
}

export interface FilePicker {
  /** Shows the system picker without reading the file. Resolves null if the user cancels. */
  pickAudioFile(): Promise<PickedFile | null>;
}
