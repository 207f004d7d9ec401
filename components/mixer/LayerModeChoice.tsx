import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { SegmentedChoice } from '@/components/ui/SegmentedChoice';
import type { EditableLayer } from '@/hooks/useLayer';

const MODES = ['continuous', 'spaced'] as const;

interface Props {
  layer: EditableLayer;
  style?: StyleProp<ViewStyle>;
}

export function LayerModeChoice({ layer, style }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedChoice
      label={t('mixer.mode.label', { name: layer.sound.name })}
      options={MODES.map((value) => ({ value, label: t(`mixer.mode.${value}`) }))}
      value={layer.mode}
      onChange={(mode) => layer.applyChange({ mode })}
      style={style}
    />
  );
}
