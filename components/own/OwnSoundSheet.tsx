import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SoundActions } from '@/components/library/SoundActions';
import { SheetBanner } from '@/components/scenes/SheetBanner';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen } from '@/components/ui/SheetSlot';
import { useOwnSound } from '@/hooks/useOwnSound';
import { useSheets } from '@/hooks/useSheets';
import { useIsSyncOn } from '@/hooks/useSync';
import { getTrimmedDuration } from '@/rules/own/trim';
import type { OwnSound } from '@/stores/library';
import type { Seconds } from '@/types/units';

import { DownloadControl } from './DownloadControl';
import { formatOrigin } from './formatOrigin';
import { formatTrimTime } from './formatTrimTime';

/** Shows a user sound's origin and actions. It never starts playback. */
export function OwnSoundSheet({ sound: initialSound }: { sound: OwnSound }): ReactElement {
  const { t } = useTranslation();
  const { open } = useSheets();
  const closeThen = useCloseThen();
  const isSyncOn = useIsSyncOn();
  const { sound, downloadProgress, ...actions } = useOwnSound(initialSound);
  const { availability, record } = sound;
  const isReady = availability === 'ready';
  const isLink = record.origin === 'link';
  const formatTime = (time: Seconds): string => formatTrimTime(time, record.durationSec);

  return (
    <Sheet
      title={sound.name}
      subtitle={`${formatOrigin(record, t)} · ${formatTime(getTrimmedDuration(record))}`}
      footer={isReady && <SoundActions sound={sound} />}
    >
      {availability === 'missing' ? (
        <InlineNotice level="warning" message={t('own.sound.missing')} />
      ) : (
        <SheetBanner kind="own" />
      )}
      {isLink && !isReady && (
        <>
          {!downloadProgress && <AppText variant="name">{t('own.sound.askDownload')}</AppText>}
          <DownloadControl
            progress={downloadProgress}
            onDownload={actions.downloadSound}
            onCancel={actions.cancelDownload}
          />
        </>
      )}
      <RowGroup>
        <ListRow
          icon="pencil"
          title={t('common.rename')}
          onPress={closeThen(() => open({ name: 'renameSound', sound }))}
        />
        {isReady && (
          <ListRow
            icon="content-cut"
            title={t('own.sound.trim')}
            detail={t('own.sound.trimmed', {
              start: formatTime(record.trimStartSec),
              end: formatTime(record.trimEndSec),
              length: formatTime(record.durationSec),
            })}
            onPress={closeThen(actions.openTrimEditor)}
          />
        )}
        {isReady && isLink && isSyncOn && (
          <ListRow
            icon="download-off"
            title={t('own.sound.removeDownload')}
            detail={t('own.sound.removeDownloadDetail')}
            onPress={closeThen(actions.removeDownload)}
          />
        )}
        <ListRow
          danger
          icon="trash-can-outline"
          title={t('common.delete')}
          onPress={closeThen(() => open({ name: 'deleteSound', sound }))}
        />
      </RowGroup>
    </Sheet>
  );
}
