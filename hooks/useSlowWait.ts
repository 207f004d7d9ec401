import { useEffect, useState } from 'react';

import { useApp } from './useApp';

const NOTICED_MS = 300;

/** Whether a wait has gone on long enough to show. A spinner for a shorter one would only flash. */
export function useSlowWait(isWaiting: boolean, patience = NOTICED_MS): boolean {
  const { clock } = useApp();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isWaiting) return;
    const cancel = clock.after(patience, () => setIsSlow(true));
    return () => {
      cancel();
      setIsSlow(false);
    };
  }, [clock, isWaiting, patience]);

  return isWaiting && isSlow;
}
