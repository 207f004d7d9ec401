/** Does nothing on Android, whose backup rules include only the sync snapshot. */
export function excludeFromBackup(_directoryUri: string): Promise<void> {
  return Promise.resolve();
}
