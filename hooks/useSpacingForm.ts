import { useEffect, useEffectEvent, useState } from 'react';

import { changeSpacing, type Spacing } from '@/rules/layers';

import { useApp } from './useApp';
import type { EditableLayer } from './useLayer';

const DEBOUNCE_MS = 350;

interface SpacingForm {
  spacing: Spacing;
  setBound(bound: keyof Spacing, seconds: number): void;
}

/** A new spacing restarts its layer, so the draft gets it after `DEBOUNCE_MS` or on unmount. */
export function useSpacingForm(layer: EditableLayer): SpacingForm {
  const { clock } = useApp();
  const [pendingSpacing, setPendingSpacing] = useState<Spacing | null>(null);

  const commitSpacing = useEffectEvent(() => {
    if (pendingSpacing) layer.applyChange(pendingSpacing);
    setPendingSpacing(null);
  });
  useEffect(() => {
    if (pendingSpacing) return clock.after(DEBOUNCE_MS, () => commitSpacing());
  }, [clock, pendingSpacing]);
  useEffect(() => () => commitSpacing(), []);

  return {
    spacing: pendingSpacing ?? layer,
    setBound: (bound, seconds) =>
      setPendingSpacing((previous) => changeSpacing(previous ?? layer, { [bound]: seconds })),
  };
}
