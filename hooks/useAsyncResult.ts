import { useEffect, useState } from 'react';

export type AsyncResult<T> = T | 'loading' | 'failed';

/** Calls `loadValue` on mount. Its identity must be stable between renders. */
export function useAsyncResult<T extends object>(loadValue: () => Promise<T>): AsyncResult<T> {
  const [result, setResult] = useState<AsyncResult<T>>('loading');
  useEffect(() => void loadValue().then(setResult, () => setResult('failed')), [loadValue]);
  return result;
}
