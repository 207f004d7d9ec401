import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { soundKey } from '@/rules/soundKey';
import { space } from '@/theme';

import { type GridRow, HEADING_SCALE_LIMIT, TILE_GAP } from './gridPlan';
import { SoundTile } from './SoundTile';

/** One row of the Library: a kind's heading, or some of its tiles. */
export const GridLine = memo(function GridLine({ row }: { row: GridRow }): ReactElement {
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
          <SoundTile sound={sound} />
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
