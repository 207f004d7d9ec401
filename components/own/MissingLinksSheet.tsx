import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmBody } from '@/components/ui/ConfirmBody';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useApp } from '@/hooks/useApp';
import { useMissingLinks } from '@/hooks/useOwnSound';
import { useTap } from '@/hooks/useTap';
import { usePalette } from '@/theme';
import type { Draft } from '@/types/draft';

import { formatOrigin } from './formatOrigin';

/** Confirms downloading the missing link sounds of `draft`, and shows the host of each. */
export function MissingLinksSheet({ draft }: { draft: Draft }): ReactElement {
  const { t } = useTranslation();
  const { kinds } = usePalette();
  const { own, playback } = useApp().services;
  const { missingSounds, hasReadyLayers } = useMissingLinks(draft);
  const count = missingSounds.length;
  const downloadAction = {
    label: t(hasReadyLayers ? 'own.missing.downloadAndPlay' : 'own.link.download'),
    onPress: useTap((tap) => own.linkSounds.downloadAndPlay(tap, draft)),
  };
  const skipAction = {
    label: t('own.missing.without', { count }),
    onPress: useTap((tap) => playback.playWhatIsHere(tap, draft)),
  };

  return (
    <Sheet title={t('own.sound.askDownload')}>
      <ConfirmBody
        message={t(hasReadyLayers ? 'own.missing.someLayers' : 'own.missing.allLayers', { count })}
        confirm={downloadAction}
        alternative={hasReadyLayers ? skipAction : undefined}
      >
        <RowGroup>
          {missingSounds.map(({ icon, name, record }) => (
            <ListRow
              key={record.id}
              icon={icon}
              tint={kinds.own}
              title={name}
              detail={formatOrigin(record, t)}
            />
          ))}
        </RowGroup>
      </ConfirmBody>
    </Sheet>
  );
}
