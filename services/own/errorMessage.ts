import type { TFunction } from 'i18next';

import { ImportError } from '@/rules/own/importError';

/** Returns the user-facing message. Any `error` other than an `ImportError` came from storage. */
export function getErrorMessage(error: unknown, t: TFunction): string {
  if (!(error instanceof ImportError)) return t('own.errors.storage');
  return t(`own.errors.${error.code}`, { replace: error.details });
}
