import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { useRecordingProgress } from '@/hooks/useRecording';
import { lengthText } from '@/i18n/formats';
import { MAX_RECORDING_SEC } from '@/rules/own/limits';
import { space, usePalette } from '@/theme';

import { LevelBars } from './LevelBars';

/** Below this scaled window height, the full size would scroll under the record button. */
const MIN_HEIGHT_FOR_FULL_SIZE = 640;
const MAX_TIMER_SCALE = 1.3;

/** The elapsed time and the microphone's recent levels. */
export function RecordingMeter({ isRecording }: { isRecording: boolean }): ReactElement {
  const { t } = useTranslation();
  const { kinds, outline } = usePalette();
  const { elapsedSec, levels } = useRecordingProgress();
  const isCompact = useScaledWindow().height < MIN_HEIGHT_FOR_FULL_SIZE;

  return (
    <GlassPanel style={!isCompact && styles.panel}>
      <AppText
        role="timer"
        variant="countdown"
        align="center"
        maxFontSizeMultiplier={MAX_TIMER_SCALE}
      >
        {lengthText(Math.floor(elapsedSec))}
      </AppText>
      <AppText variant="detail" tone="quiet" align="center">
        {t('own.record.limit', { length: lengthText(MAX_RECORDING_SEC) })}
      </AppText>
      <View
        accessible
        role="meter"
        aria-label={t('own.record.level')}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(100 * levels[levels.length - 1])}
        style={[styles.meter, isCompact && styles.compactMeter]}
      >
        <LevelBars levels={levels} color={isRecording ? kinds.own : outline} />
      </View>
    </GlassPanel>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.x6 },
  meter: { height: 104, marginTop: space.x4 },
  compactMeter: { height: 64 },
});
