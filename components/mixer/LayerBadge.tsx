import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconBadge } from '@/components/ui/IconBadge';
import type { LayerSound } from '@/services/mixer/describeLayer';
import { type IconName, radius, themedStyles, usePalette } from '@/theme';

type Availability = LayerSound['availability'];

const AVAILABILITY_ICONS: Record<Exclude<Availability, 'ready'>, IconName> = {
  locked: 'lock',
  downloadable: 'download',
  downloading: 'download',
  missing: 'exclamation-thick',
};

/** A layer's icon, marked if its sound cannot play. */
export function LayerBadge({ sound, size }: { sound: LayerSound; size?: number }): ReactElement {
  const { kinds } = usePalette();
  return (
    <View>
      <IconBadge icon={sound.icon} tint={kinds[sound.kind]} size={size} />
      <AvailabilityMark availability={sound.availability} />
    </View>
  );
}

/** Sits on the bottom right corner of its parent. */
export function AvailabilityMark({
  availability,
}: {
  availability: Availability;
}): ReactElement | null {
  const styles = useStyles();
  const { sheet } = usePalette();
  if (availability === 'ready') return null;
  return (
    <View style={styles.mark}>
      <Icon name={AVAILABILITY_ICONS[availability]} size={11} color={sheet} />
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  mark: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    width: 17,
    height: 17,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: palette.caution,
  },
}));
