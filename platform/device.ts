import NetInfo from '@react-native-community/netinfo';
import { impactAsync, ImpactFeedbackStyle, selectionAsync } from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, type AppStateStatus, Linking, Platform } from 'react-native';

import type { Device } from '@/ports/device';
import type { Unsubscribe } from '@/ports/listener';

const ISO_SUNDAY = 7;

function onAppState(wanted: AppStateStatus, listener: () => void): Unsubscribe {
  const subscription = AppState.addEventListener('change', (state) => {
    if (state === wanted) listener();
  });
  return () => subscription.remove();
}

export function createDevice(): Device {
  // Left to its default, the library asks an outside server every minute.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  let screenHolds = 0;

  return {
    onForeground: (listener) => onAppState('active', listener),
    onBackground: (listener) => onAppState('background', listener),
    isInForeground: () => AppState.currentState !== 'background',
    keepScreenOn() {
      const tag = `tinroof-${++screenHolds}`;
      const held = activateKeepAwakeAsync(tag);
      // A browser may refuse, to save its battery. The screen then locks as it usually does.
      const isHeld = held.then(
        () => true,
        () => false,
      );
      return () => void isHeld.then((wasHeld) => (wasHeld ? deactivateKeepAwake(tag) : undefined));
    },
    isOnline: async () => (await NetInfo.refresh()).isConnected !== false,
    region() {
      const [{ languageTag }] = getLocales();
      const [{ uses24hourClock, firstWeekday }] = getCalendars();
      return {
        locale: languageTag,
        uses24HourClock: uses24hourClock,
        // The library counts from Sunday as 1.
        firstWeekday: (firstWeekday ?? 1) - 1 || ISO_SUNDAY,
      };
    },
    vibrate(feel) {
      void (feel === 'tick' ? selectionAsync() : impactAsync(ImpactFeedbackStyle.Light));
    },
    openSettings: Platform.OS === 'web' ? null : () => Linking.openSettings(),
  };
}
