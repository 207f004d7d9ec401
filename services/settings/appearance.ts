import { nextStamp } from '@/rules/stamps';
import type { Core } from '@/services/core';
import type { Accent, Theme } from '@/types/settings';

export interface Appearance {
  setTheme(theme: Theme): void;
  setAccent(accent: Accent): void;
}

export function createAppearance({ clock, stores: { settings } }: Core): Appearance {
  return {
    setTheme(theme) {
      const themeUpdatedAt = nextStamp(clock.now(), settings.getState().themeUpdatedAt);
      settings.setState({ theme, themeUpdatedAt });
    },
    setAccent(accent) {
      const accentUpdatedAt = nextStamp(clock.now(), settings.getState().accentUpdatedAt);
      settings.setState({ accent, accentUpdatedAt });
    },
  };
}
