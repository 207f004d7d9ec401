import { useEffect, useState } from 'react';

import { useApp } from './useApp';
import { useSlowWait } from './useSlowWait';

const SHOWN_MS = 6000;
/** A hand feeling for the phone in the dark often lands twice. */
const FUMBLE_MS = 500;

interface NightControls {
  areShown: boolean;
  /** Whether they answer a touch yet. */
  areLive: boolean;
  /** Shows them, or keeps them showing, for a few seconds from now. */
  reveal(): void;
}

export function useNightControls(): NightControls {
  const { clock } = useApp();
  const [reveals, setReveals] = useState(0);
  const areShown = reveals > 0;

  useEffect(() => {
    if (reveals > 0) return clock.after(SHOWN_MS, () => setReveals(0));
  }, [clock, reveals]);

  return {
    areShown,
    areLive: useSlowWait(areShown, FUMBLE_MS),
    reveal: () => setReveals((count) => count + 1),
  };
}
