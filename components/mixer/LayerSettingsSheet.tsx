import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { SheetBanner } from '@/components/scenes/SheetBanner';
import { AppText } from '@/components/ui/AppText';
import { PillButton } from '@/components/ui/PillButton';
import { Sheet } from '@/components/ui/Sheet';
import { useCloseThen, useSheetSlot } from '@/components/ui/SheetSlot';
import { useApp } from '@/hooks/useApp';
import { useLayer } from '@/hooks/useLayer';

import { LayerModeChoice } from './LayerModeChoice';
import { LayerVolume } from './LayerVolume';
import { SpacingEditor } from './SpacingEditor';

export function LayerSettingsSheet({ layerId }: { layerId: string }): ReactElement {
  const { t } = useTranslation();
  const { draft } = useApp().services;
  const { isOpen, onRequestClose } = useSheetSlot();
  const closeThen = useCloseThen();
  const currentLayer = useLayer(layerId);

  // A removed layer stays rendered during the sheet's exit animation.
  const [layer, setLayer] = useState(currentLayer);
  if (currentLayer && currentLayer !== layer) setLayer(currentLayer);
  useEffect(() => {
    if (!currentLayer && isOpen) onRequestClose();
  }, [currentLayer, isOpen, onRequestClose]);

  const removeButton = (
    <PillButton
      variant="glass"
      icon="trash-can-outline"
      label={t('mixer.settings.remove')}
      onPress={closeThen(() => draft.removeLayer(layerId))}
    />
  );

  return (
    <Sheet title={t('mixer.settings.title')} footer={removeButton}>
      {layer && (
        <>
          <SheetBanner kind={layer.sound.kind} />
          <LayerVolume layer={layer} />
          {layer.sound.isShort ? (
            <LayerModeChoice layer={layer} />
          ) : (
            <AppText variant="detail" tone="quiet">
              {t('mixer.settings.alwaysContinuous')}
            </AppText>
          )}
          {layer.sound.isShort && layer.mode === 'spaced' && <SpacingEditor layer={layer} />}
        </>
      )}
    </Sheet>
  );
}
