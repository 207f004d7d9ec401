import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetBanner } from '@/components/scenes/SheetBanner';
import { AppText } from '@/components/ui/AppText';
import { InlineNotice } from '@/components/ui/InlineNotice';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { useImporter } from '@/hooks/useImporter';
import { useSheets } from '@/hooks/useSheets';
import { ORIGIN_ICONS } from '@/stores/library';
import { usePalette } from '@/theme';

const MIN_HEIGHT_FOR_BANNER = 540;

export function AddAudioSheet(): ReactElement {
  const { t } = useTranslation();
  const tint = usePalette().kinds.own;
  const { open } = useSheets();
  const { importFile, fileError, isReadingFile } = useImporter();

  return (
    <Sheet title={t('own.add.title')} subtitle={t('own.add.subtitle')}>
      {fileError ? (
        <InlineNotice level="error" message={fileError} />
      ) : (
        <SheetBanner kind="own" minWindowHeight={MIN_HEIGHT_FOR_BANNER} />
      )}
      <RowGroup>
        <ListRow
          chevron
          icon={ORIGIN_ICONS.recorded}
          tint={tint}
          title={t('own.add.record')}
          detail={t('own.add.recordDetail')}
          onPress={() => open({ name: 'record' })}
        />
        <ListRow
          chevron={!isReadingFile}
          icon={ORIGIN_ICONS.imported}
          tint={tint}
          title={t('own.add.import')}
          detail={t(isReadingFile ? 'own.add.importing' : 'own.add.importDetail')}
          trailing={isReadingFile && <Spinner color={tint} />}
          aria-busy={isReadingFile}
          onPress={importFile}
        />
        <ListRow
          chevron
          icon={ORIGIN_ICONS.link}
          tint={tint}
          title={t('own.add.link')}
          detail={t('own.add.linkDetail')}
          onPress={() => open({ name: 'link' })}
        />
      </RowGroup>
      <AppText variant="detail" tone="quiet" align="center">
        {t('own.add.limits')}
      </AppText>
    </Sheet>
  );
}
