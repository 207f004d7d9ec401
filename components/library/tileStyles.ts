import { glassSurface, radius, space, themedStyles } from '@/theme';

/** The layout of a sound's tile, in the Library and in the Mixer's picker. */
export const useTileStyles = themedStyles((palette) => ({
  tile: {
    ...glassSurface(palette),
    flex: 1,
    alignItems: 'center',
    paddingHorizontal: space.x1,
    paddingTop: space.x6,
    paddingBottom: space.x2,
    borderRadius: radius.medium,
  },
  // Fills the height under the icon, so that a row's icons align when only some names wrap.
  labels: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
}));
