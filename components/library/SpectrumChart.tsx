import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { between, clamp } from '@/rules/numbers';
import { radius, space } from '@/theme';
import type { Hertz } from '@/types/units';

/** The nominal centers of the third-octave bands in a sound's `spectrum`. */
const BANDS: Hertz[] = [
  40, 50, 63, 80, 100, 125, 160, 200, 250, 315, 400, 500, 630, 800, 1000, 1250, 1600, 2000, 2500,
  3150, 4000, 5000, 6300, 8000, 10_000, 12_500, 16_000,
];
const AXIS = [BANDS[0], BANDS[(BANDS.length - 1) / 2], BANDS[BANDS.length - 1]];
const RANGE_DB = 42;
/** Bands that all lie within this of the loudest have no peak worth naming. */
const EVEN_DB = 3;
const BAR = { lowest: 4, highest: 96 };

/** How a sound's energy is spread from low to high, as measured from its files. */
export function SpectrumChart({ levels, tint }: { levels: number[]; tint: string }): ReactElement {
  const { t } = useTranslation();
  const pitchText = (pitch: Hertz): string =>
    pitch < 1000
      ? t('library.spectrum.hertz', { value: pitch })
      : t('library.spectrum.kilohertz', { value: pitch / 1000 });
  const summary = levels.every((level) => level > -EVEN_DB)
    ? t('library.spectrum.even')
    : t('library.spectrum.peak', { pitch: pitchText(BANDS[levels.indexOf(Math.max(...levels))]) });

  return (
    <GlassPanel style={styles.panel}>
      <View style={styles.spread}>
        <AppText variant="label">{t('library.spectrum.title')}</AppText>
        <AppText variant="detail" tone="quiet">
          {summary}
        </AppText>
      </View>
      <View aria-hidden style={styles.bars}>
        {levels.map((level, band) => {
          const share = clamp(1 + level / RANGE_DB, 0, 1);
          const height = between(BAR.lowest, BAR.highest, share);
          const look = { height, backgroundColor: tint, opacity: between(0.3, 1, share) };
          return <View key={BANDS[band]} style={[styles.bar, look]} />;
        })}
      </View>
      <View aria-hidden style={styles.spread}>
        {AXIS.map((pitch) => (
          <AppText key={pitch} variant="detail" tone="quiet" maxFontSizeMultiplier={1.5}>
            {pitchText(pitch)}
          </AppText>
        ))}
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.x2 },
  spread: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.x2,
  },
  bars: { flexDirection: 'row', alignItems: 'flex-end', gap: space.x1, marginTop: space.x1 },
  bar: { flex: 1, borderRadius: radius.pill },
});
