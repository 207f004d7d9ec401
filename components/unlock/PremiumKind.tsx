import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Icon } from '@/components/ui/Icon';
import { PREMIUM_SOUNDS } from '@/data/catalogue';
import { space, usePalette } from '@/theme';
import type { Category } from '@/types/sound';

/** The sounds of one kind that the purchase unlocks. */
export function PremiumKind({ category }: { category: Category }): ReactElement {
  const { t } = useTranslation();
  const { edge, kinds } = usePalette();
  const sounds = PREMIUM_SOUNDS.filter((sound) => sound.category === category);

  return (
    <View style={styles.kind}>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={3} variant="eyebrow" tone="quiet">
          {t(`kinds.${category}.name`)}
        </AppText>
        <View style={[styles.line, { backgroundColor: edge }]} />
      </View>
      <View role="list" style={styles.sounds}>
        {sounds.map(({ id, icon }) => (
          <View key={id} role="listitem" style={styles.sound}>
            <Icon name={icon} size={20} color={kinds[category]} />
            <AppText variant="label" style={styles.name}>
              {t(`sounds.${id}.name`)}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  kind: { gap: space.x2, paddingHorizontal: space.x1 },
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.x3 },
  line: { flex: 1, height: StyleSheet.hairlineWidth },
  sounds: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.x2 },
  sound: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.x2,
    minWidth: '50%',
    maxWidth: '100%',
    paddingRight: space.x2,
  },
  name: { flexShrink: 1 },
});
