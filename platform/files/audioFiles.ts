import { Directory, File, Paths } from 'expo-file-system';

/** Under the document directory, which the system never purges. */
export function getAudioDirectory(): Directory {
  return new Directory(Paths.document, 'audio');
}

export function getAudioFile(fileName: string): File {
  return new File(getAudioDirectory(), fileName);
}

/** The library throws when asked to delete an `entry` that does not exist. */
export function deleteEntry(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}
