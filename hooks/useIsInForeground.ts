import { useCallback, useSyncExternalStore } from 'react';

import { useApp } from './useApp';

export function useIsInForeground(): boolean {
  const { device } = useApp();
  const subscribeToAppState = useCallback(
    (onChange: () => void) => {
      const subscriptions = [device.onForeground(onChange), device.onBackground(onChange)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe());
    },
    [device],
  );
  return useSyncExternalStore(subscribeToAppState, device.isInForeground);
}
