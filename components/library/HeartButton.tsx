import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { RoundButton } from '@/components/ui/RoundButton';
import { useFavorite } from '@/hooks/useFavorite';
import type { LibrarySound } from '@/stores/library';
import { usePalette } from '@/theme';

interface Props {
  sound: LibrarySound;
  iconSize?: number;
  style?: StyleProp<ViewStyle>;
}

export function HeartButton({ sound, ...look }: Props): ReactElement {
  const { t } = useTranslation();
  const { heart, quiet } = usePalette();
  const { isFavorite, toggle } = useFavorite(sound.ref);

  return (
    <RoundButton
      variant="plain"
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? heart : quiet}
      label={t('library.favoriteNamed', { name: sound.name })}
      // Browsers read the first, and phones the second.
      aria-pressed={isFavorite}
      accessibilityState={{ selected: isFavorite }}
      onPress={toggle}
      {...look}
    />
  );
}
