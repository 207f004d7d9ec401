import { iosSystem } from '@/modules/tinroof-system/iosSystem';

export function excludeFromBackup(directoryUri: string): Promise<void> {
  return iosSystem.excludeFromBackup(directoryUri);
}
