import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { themedStyles, usePalette, withAlpha } from '@/theme';

import { Icon } from './Icon';
import { Spinner } from './Spinner';
import { Tappable, type ControlProps } from './Tappable';

const GLYPH_SIZES = { small: 28, large: 46 };

interface Props extends ControlProps {
  isPlaying: boolean;
  size?: 'small' | 'large';
  /** The sound is still loading. The button is then Pause, so that a press can call it off. */
  busy?: boolean;
}

export function PlayButton({
  isPlaying,
  size = 'small',
  busy,
  style,
  ...rest
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { onFill } = usePalette();
  const action = isPlaying || busy ? 'pause' : 'play';

  return (
    <Tappable
      aria-label={t(`common.${action}`)}
      aria-busy={busy}
      {...rest}
      style={[styles.squircle, styles[size], style]}
    >
      {busy ? (
        <Spinner color={onFill} />
      ) : (
        <Icon name={action} size={GLYPH_SIZES[size]} color={onFill} />
      )}
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  squircle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderCurve: 'continuous',
    backgroundColor: palette.accentFill,
    boxShadow: `0 6px 22px ${withAlpha(palette.accentFill, 0.4)}`,
  },
  small: { width: 46, height: 46, borderRadius: 16 },
  large: { width: 80, height: 80, borderRadius: 28 },
}));
