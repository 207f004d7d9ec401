import { type ComponentType, memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { soundKey } from '@/rules/soundKey';
import type { LibrarySound } from '@/stores/library';
import { space } from '@/theme';

import { type GridRow, HEADING_SCALE_LIMIT, TILE_GAP } from './gridPlan';
import { SoundTile } from './SoundTile';

interface Props {
  row: GridRow;
  Tile?: ComponentType<{ sound: LibrarySound }>;
}

/** One row of a grid of sounds: a kind's heading, or a `Tile` for each of the row's sounds. */
export const GridLine = memo(function GridLine({ row, Tile = SoundTile }: Props): ReactElement {
  const { t } = useTranslation();

  if (row.type === 'heading') {
    return (
      <View style={[styles.heading, !row.isStacked && styles.inline, { height: row.length }]}>
        <AppText
          role="heading"
          aria-level={2}
          variant="section"
          maxFontSizeMultiplier={HEADING_SCALE_LIMIT}
        >
          {t(`kinds.${row.kind}.name`)}
        </AppText>
        <AppText variant="detail" tone="quiet">
          {t(`kinds.${row.kind}.about`)}
        </AppText>
      </View>
    );
  }

  return (
    <View style={[styles.tiles, { height: row.length }]}>
      {row.sounds.map((sound) => (
        <View key={soundKey(sound.ref)} style={[styles.cell, { width: `${100 / row.columns}%` }]}>
          <Tile sound={sound} />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  heading: { paddingTop: space.x2, paddingHorizontal: space.side },
  inline: { flexDirection: 'row', alignItems: 'baseline', gap: TILE_GAP },
  tiles: { flexDirection: 'row', paddingHorizontal: space.side - TILE_GAP / 2 },
  cell: { paddingHorizontal: TILE_GAP / 2, paddingBottom: TILE_GAP },
});
