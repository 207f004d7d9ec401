import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Tappable } from '@/components/ui/Tappable';
import { useRadioGroup } from '@/components/ui/useRadioGroup';
import { paletteFor, radius, size, themedStyles, usePalette } from '@/theme';
import { type Accent, ACCENTS } from '@/types/settings';

interface Props {
  value: Accent;
  onChange: (accent: Accent) => void;
}

export function AccentPicker({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill, scheme } = usePalette();
  const getRadioProps = useRadioGroup(ACCENTS, value, onChange);

  return (
    <View role="radiogroup" aria-label={t('settings.accent')} style={styles.row}>
      {ACCENTS.map((accent) => (
        <Tappable
          key={accent}
          {...getRadioProps(accent)}
          aria-label={t(`settings.accents.${accent}`)}
          style={[styles.ring, accent === value && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: paletteFor(scheme, accent).accentFill }]}>
            {accent === value && <Icon name="check" size={18} color={onFill} />}
          </View>
        </Tappable>
      ))}
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  row: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    // On a narrow phone, the row extends evenly into its parent's padding.
    alignSelf: 'center',
    width: '100%',
    minWidth: ACCENTS.length * size.target,
  },
  ring: { padding: 3, borderWidth: 2, borderColor: 'transparent', borderRadius: radius.pill },
  selected: { borderColor: palette.accent },
  swatch: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
}));
