import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { RoundButton } from '@/components/ui/RoundButton';
import { ValueSlider } from '@/components/ui/ValueSlider';
import type { EditableLayer } from '@/hooks/useLayer';
import { useSpacingForm } from '@/hooks/useSpacingForm';
import { space, usePalette } from '@/theme';
import { MAX_SPACING_SEC } from '@/types/mix';
import type { Seconds } from '@/types/units';

import { SpacingTimeline } from './SpacingTimeline';

const BOUNDS = ['spacingMinSec', 'spacingMaxSec'] as const;

/** The minimum and maximum spacing of a Spaced layer. */
export function SpacingEditor({ layer }: { layer: EditableLayer }): ReactElement {
  const { t } = useTranslation();
  const tint = usePalette().kinds[layer.sound.kind];
  const { spacing, setBound } = useSpacingForm(layer);

  return (
    <GlassPanel style={styles.panel}>
      <SpacingTimeline spacing={spacing} tint={tint} />
      {BOUNDS.map((bound) => (
        <SecondsSlider
          key={bound}
          label={t(`mixer.spacing.${bound}`)}
          value={spacing[bound]}
          tint={tint}
          onChange={(seconds) => setBound(bound, seconds)}
        />
      ))}
    </GlassPanel>
  );
}

interface SecondsSliderProps {
  label: string;
  value: Seconds;
  tint: string;
  onChange: (value: Seconds) => void;
}

/** A second is under two points of the track, so buttons set an exact value. */
function SecondsSlider(props: SecondsSliderProps): ReactElement {
  const { t } = useTranslation();
  const { label, value, onChange } = props;

  return (
    <View>
      <View aria-hidden style={styles.heading}>
        <AppText variant="label" tone="quiet" style={styles.fill}>
          {label}
        </AppText>
        <AppText variant="strong" style={styles.value}>
          {t('mixer.spacing.seconds', { count: value })}
        </AppText>
      </View>
      <View style={styles.controls}>
        <RoundButton
          variant="plain"
          icon="minus"
          label={t('mixer.spacing.decrease', { label })}
          onPress={() => onChange(value - 1)}
        />
        <ValueSlider
          {...props}
          max={MAX_SPACING_SEC}
          nudge={1}
          valueText={t('mixer.spacing.secondsLong', { count: value })}
          style={styles.fill}
        />
        <RoundButton
          variant="plain"
          icon="plus"
          label={t('mixer.spacing.increase', { label })}
          onPress={() => onChange(value + 1)}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.x1, paddingBottom: space.x1 },
  heading: { flexDirection: 'row', alignItems: 'baseline', gap: space.x2 },
  value: { fontVariant: ['tabular-nums'] },
  controls: { flexDirection: 'row', marginHorizontal: -space.x3 },
  fill: { flex: 1 },
});
