import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { useSlowWait } from '@/hooks/useSlowWait';
import { MEGABYTE } from '@/rules/own/limits';
import type { DownloadProgress } from '@/stores/ownAudio';
import { space } from '@/theme';
import type { Bytes } from '@/types/units';

const formatMegabytes = (size: Bytes): string => (size / MEGABYTE).toFixed(size < MEGABYTE ? 2 : 1);

interface Props {
  progress: DownloadProgress | null;
  onDownload: () => void;
  onCancel: () => void;
}

/** One button switches between Download and Cancel, so keyboard focus stays on it. */
export function DownloadControl({ progress, onDownload, onCancel }: Props): ReactElement {
  const { t } = useTranslation();
  // Delayed, so that the second press of a double tap does not cancel.
  const isCancelable = useSlowWait(Boolean(progress));
  return (
    <View style={styles.stack}>
      {progress && <DownloadStatus {...progress} />}
      {isCancelable ? (
        <PillButton variant="glass" label={t('own.link.cancel')} onPress={onCancel} />
      ) : (
        <PillButton
          icon="download"
          busy={Boolean(progress)}
          label={t('own.link.download')}
          onPress={onDownload}
        />
      )}
    </View>
  );
}

function DownloadStatus({ receivedBytes, totalBytes }: DownloadProgress): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.labels}>
        <AppText variant="label">{t('own.link.downloading')}</AppText>
        <AppText variant="detail" tone="quiet">
          {totalBytes
            ? t('own.link.receivedOf', {
                received: formatMegabytes(receivedBytes),
                total: formatMegabytes(totalBytes),
              })
            : t('own.link.received', { received: formatMegabytes(receivedBytes) })}
        </AppText>
      </View>
      <ProgressBar
        label={t('own.link.downloading')}
        share={totalBytes ? receivedBytes / totalBytes : null}
      />
    </>
  );
}

const styles = StyleSheet.create({
  stack: { gap: space.x3 },
  labels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
});
