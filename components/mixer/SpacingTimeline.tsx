import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import type { Spacing } from '@/rules/layers';
import { between } from '@/rules/numbers';
import { size, space, usePalette } from '@/theme';

const HEIGHT = 32;
const BAR_PITCH = 5;
const BAR_HEIGHTS = [6, 18, 27, 14, 5];
const POINTS_PER_SECOND = 1.5;
/** Where successive gaps fall between the bounds. Fixed, so that the drawing is stable. */
const GAP_FRACTIONS = [0, 1, 0.35, 0.8, 0.15, 0.6];

function buildTakesPath({ spacingMinSec, spacingMaxSec }: Spacing): string {
  const bars: string[] = [];
  for (let takeIndex = 0, x = BAR_PITCH / 2; x < size.sheetWidth; takeIndex++) {
    for (const height of BAR_HEIGHTS) {
      bars.push(`M${x} ${(HEIGHT - height) / 2}v${height}`);
      x += BAR_PITCH;
    }
    const fraction = GAP_FRACTIONS[takeIndex % GAP_FRACTIONS.length];
    x += POINTS_PER_SECOND * between(spacingMinSec, spacingMaxSec, fraction);
  }
  return bars.join('');
}

function classifySpacing({ spacingMinSec, spacingMaxSec }: Spacing): 'none' | 'fixed' | 'random' {
  if (spacingMaxSec === 0) return 'none';
  return spacingMinSec === spacingMaxSec ? 'fixed' : 'random';
}

/** A diagram of takes and the gaps between them, with a caption. */
export function SpacingTimeline({
  spacing,
  tint,
}: {
  spacing: Spacing;
  tint: string;
}): ReactElement {
  const { t } = useTranslation();
  const { track } = usePalette();
  const range = { min: spacing.spacingMinSec, max: spacing.spacingMaxSec };

  return (
    <View style={styles.timeline}>
      <Svg aria-hidden width="100%" height={HEIGHT}>
        <Line x2="100%" y1={HEIGHT / 2} y2={HEIGHT / 2} stroke={track} />
        <Path d={buildTakesPath(spacing)} stroke={tint} strokeWidth={3} strokeLinecap="round" />
      </Svg>
      <AppText variant="detail">{t(`mixer.spacing.${classifySpacing(spacing)}`, range)}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({ timeline: { gap: space.x2, paddingBottom: space.x3 } });
