import { useStore } from 'zustand';

import type { Appearance } from '@/services/settings/appearance';
import type { Settings } from '@/types/settings';

import { useApp } from './useApp';

export function useAppearance(): Appearance & Pick<Settings, 'theme' | 'accent'> {
  const { services, stores } = useApp();
  const { theme, accent } = useStore(stores.settings);
  return { ...services.appearance, theme, accent };
}
