import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { GlassPanel } from '@/components/ui/GlassPanel';
import { PillButton } from '@/components/ui/PillButton';
import { RoundButton } from '@/components/ui/RoundButton';
import { useApp } from '@/hooks/useApp';
import { useDisplacedDraft } from '@/hooks/useDraft';
import { space, themedStyles, usePalette } from '@/theme';

/** Offers to restore the unsaved draft that another source replaced. */
export function DisplacedDraftCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { quiet } = usePalette();
  const { draft } = useApp().services;
  const displaced = useDisplacedDraft();
  if (!displaced) return null;
  const { name, soundNames } = displaced;

  return (
    <GlassPanel style={styles.card}>
      <View style={styles.summary}>
        <AppText variant="label">
          {name ? t('mixer.displaced.named', { name }) : t('mixer.displaced.unnamed')}
        </AppText>
        <AppText variant="detail" tone="quiet" numberOfLines={1}>
          {soundNames.join(' · ')}
        </AppText>
      </View>
      <View style={styles.buttons}>
        <PillButton
          compact
          variant="glass"
          label={t('mixer.displaced.restore')}
          onPress={draft.restoreDisplaced}
          style={styles.restore}
        />
        <RoundButton
          variant="plain"
          icon="close"
          color={quiet}
          label={t('mixer.displaced.discard')}
          onPress={draft.discardDisplaced}
        />
      </View>
    </GlassPanel>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    rowGap: space.x2,
    paddingVertical: space.x3,
    paddingRight: space.x1,
    borderStyle: 'dashed',
    borderColor: palette.outline,
  },
  summary: { flexGrow: 1, flexShrink: 1, flexBasis: 130, paddingRight: space.x3 },
  buttons: { flexDirection: 'row', alignItems: 'center', maxWidth: '100%' },
  restore: { flexShrink: 1 },
}));
