import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Chip } from '@/components/ui/Chip';
import { ARROW_NAVIGATION_PROPS, focusHeading } from '@/components/ui/focusNavigation';
import { type IconName, space, usePalette } from '@/theme';
import type { Kind } from '@/types/sound';

const KIND_ICONS: Record<Kind, IconName> = {
  rain: 'weather-rainy',
  thunder: 'weather-lightning',
  fire: 'fire',
  water: 'waves',
  forest: 'pine-tree',
  night: 'weather-night',
  fan: 'fan',
  noise: 'waveform',
  own: 'microphone',
};

/** How much of the rail stays in view before the current chip. */
const LEAD_IN = 72;

interface Props {
  kinds: Kind[];
  current: Kind;
  onChoose: (kind: Kind) => void;
}

/** A chip for each section, which keeps the current one in view. */
export function KindRail({ kinds, current, onChoose }: Props): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const animated = !useReducedMotion();
  const rail = useRef<ScrollView>(null);
  const lefts = useRef(new Map<Kind, number>());

  useEffect(() => {
    const left = lefts.current.get(current);
    if (left) rail.current?.scrollTo({ x: Math.max(0, left - LEAD_IN), animated });
  }, [animated, current]);

  function selectKind(kind: Kind): void {
    onChoose(kind);
    focusHeading(t(`kinds.${kind}.name`));
  }

  return (
    <ScrollView
      ref={rail}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.rail}
    >
      {/* A browser reports no layout for a chip that only moved, so other kinds get new chips. */}
      <View
        key={kinds.join()}
        {...ARROW_NAVIGATION_PROPS}
        role="tablist"
        aria-label={t('library.kinds')}
        style={styles.chips}
      >
        {kinds.map((kind) => (
          <Chip
            key={kind}
            role="tab"
            label={t(`kinds.${kind}.name`)}
            icon={KIND_ICONS[kind]}
            tint={palette.kinds[kind]}
            selected={kind === current}
            onPress={() => selectKind(kind)}
            onLayout={({ nativeEvent }) => lefts.current.set(kind, nativeEvent.layout.x)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0 },
  chips: {
    flexDirection: 'row',
    gap: space.x2,
    paddingHorizontal: space.side,
    paddingVertical: space.x1,
  },
});
