import { createContext, useContext, useMemo, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import type { Accent, Theme } from '@/types/settings';

import { paletteFor, type Palette } from './colors';

const AccentContext = createContext<Accent>('indigo');
const PaletteContext = createContext(paletteFor('dark', 'indigo'));

interface Props {
  theme: Theme;
  /** Left out, the accent of the provider above: `theme="dark"` alone darkens one part. */
  accent?: Accent;
  children: ReactNode;
}

/** Gives everything below it the colors of a theme and an accent. */
export function PaletteProvider({ theme, accent: ownAccent, children }: Props): ReactElement {
  const inheritedAccent = useContext(AccentContext);
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const accent = ownAccent ?? inheritedAccent;
  const scheme = theme === 'system' ? systemScheme : theme;
  const palette = useMemo(() => paletteFor(scheme, accent), [scheme, accent]);

  return (
    <AccentContext value={accent}>
      <PaletteContext value={palette}>{children}</PaletteContext>
    </AccentContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
