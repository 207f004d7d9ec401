import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { Sheet } from '@/components/ui/Sheet';
import { useRecording } from '@/hooks/useRecording';
import { useSlowWait } from '@/hooks/useSlowWait';
import { space } from '@/theme';

import { MicrophoneDenied } from './MicrophoneDenied';
import { RecordButton } from './RecordButton';
import { RecordingMeter } from './RecordingMeter';

export function RecordSheet(): ReactElement {
  const { t } = useTranslation();
  const { phase, error, requestPermission, startRecording, stopRecording } = useRecording();
  const isRecording = phase === 'recording';
  const isDenied = phase === 'denied';
  const isBusy = useSlowWait(phase === 'starting' || phase === 'saving');

  const control = (
    <View style={styles.control}>
      <RecordButton
        isRecording={isRecording}
        isBusy={isBusy}
        disabled={phase === 'requestingPermission'}
        onPress={isRecording ? stopRecording : startRecording}
      />
      <AppText aria-live="polite" variant="eyebrow" tone="quiet" align="center">
        {t(`own.record.phases.${phase}`)}
      </AppText>
    </View>
  );

  return (
    <Sheet
      title={t('own.add.record')}
      subtitle={t('own.add.recordDetail')}
      footer={!isDenied && control}
    >
      {error && <InlineNotice level="error" message={error} />}
      {isDenied ? (
        <MicrophoneDenied onRetry={requestPermission} />
      ) : (
        <RecordingMeter isRecording={isRecording} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  control: { alignItems: 'center', gap: space.x3, paddingVertical: space.x2 },
});
