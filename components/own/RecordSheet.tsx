import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useRecording } from '@/hooks/useRecording';
import { lengthText } from '@/i18n/formats';
import { MAX_RECORDING_SEC } from '@/rules/own/limits';
import { space, usePalette } from '@/theme';

import { LevelBars } from './LevelBars';
import { MicrophoneDenied } from './MicrophoneDenied';
import { RecordButton } from './RecordButton';

export function RecordSheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('own.add.record')} subtitle={t('own.add.recordDetail')}>
      <RecorderPanel />
    </Sheet>
  );
}

/** A separate component, because the meter re-renders it ten times a second. */
function RecorderPanel(): ReactElement {
  const { t } = useTranslation();
  const { kinds, outline } = usePalette();
  const { phase, elapsedSec, levels, error, requestPermission, startRecording, stopRecording } =
    useRecording();
  const isRecording = phase === 'recording';
  if (phase === 'denied') return <MicrophoneDenied onRetry={requestPermission} />;

  return (
    <>
      {error && <InlineNotice level="error" message={error} />}
      <GlassPanel style={styles.panel}>
        <AppText role="timer" variant="countdown" align="center">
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
          style={styles.meter}
        >
          <LevelBars levels={levels} color={isRecording ? kinds.own : outline} />
        </View>
      </GlassPanel>
      <View style={styles.control}>
        <RecordButton
          isRecording={isRecording}
          disabled={phase === 'requestingPermission'}
          onPress={isRecording ? stopRecording : startRecording}
        />
        <AppText aria-live="polite" variant="eyebrow" tone="quiet" align="center">
          {t(`own.record.phases.${phase}`)}
        </AppText>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingVertical: space.x6 },
  meter: { height: 104, marginTop: space.x4 },
  control: { alignItems: 'center', gap: space.x3, paddingVertical: space.x3 },
});
