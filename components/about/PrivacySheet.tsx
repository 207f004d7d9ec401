import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { IconBadge } from '@/components/ui/IconBadge';
import { ReadingPane } from '@/components/ui/ReadingPane';
import { Sheet } from '@/components/ui/Sheet';
import { space } from '@/theme';

const TOPICS = [
  ['device', 'cellphone-lock'],
  ['microphone', 'microphone'],
  ['sync', 'cloud-lock'],
  ['links', 'link-variant'],
  ['purchase', 'storefront'],
  ['usage', 'tally-mark-5'],
] as const;

export function PrivacySheet(): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t('about.privacy.title')}>
      <ReadingPane>
        <AppText tone="quiet">{t('about.privacy.summary')}</AppText>
        {TOPICS.map(([topic, icon]) => (
          <View key={topic} style={styles.topic}>
            <IconBadge icon={icon} size={36} />
            <View style={styles.text}>
              <AppText role="heading" aria-level={3} variant="strong">
                {t(`about.privacy.${topic}.title`)}
              </AppText>
              <AppText variant="detail" tone="quiet">
                {t(`about.privacy.${topic}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </ReadingPane>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  topic: { flexDirection: 'row', gap: space.x3 },
  text: { flex: 1, gap: 2 },
});
