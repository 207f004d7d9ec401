import { useEffect } from 'react';

import { useApp } from './useApp';

/** Keeps the screen from locking for as long as it is needed. */
export function useScreenOn(isNeeded: boolean): void {
  const { device } = useApp();
  useEffect(() => {
    if (isNeeded) return device.keepScreenOn();
  }, [device, isNeeded]);
}
