import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FadeBanner } from '@/components/timer/FadeBanner';
import { Toast } from '@/components/ui/Toast';
import { useMessage, useSaveFailure } from '@/hooks/useNotices';
import { useSleepTimer } from '@/hooks/useSleepTimer';
import { space } from '@/theme';

/**
 * What must be seen whichever screen or sheet is open. The one in front draws it in room of its
 * own, so that it covers no control and is within the keyboard's reach.
 */
export function Notices(): ReactElement | null {
  const { t } = useTranslation();
  const message = useMessage();
  const retrySave = useSaveFailure();
  const isFading = useSleepTimer().state === 'fading';
  if (!message && !retrySave && !isFading) return null;

  return (
    <View style={styles.stack}>
      {message && (
        <Toast
          key={message.text}
          message={message.text}
          action={message.undo && { label: t('common.undo'), onPress: message.undo }}
        />
      )}
      {retrySave && (
        <Toast
          message={t('shell.unsaved')}
          action={{ label: t('common.retry'), onPress: retrySave }}
        />
      )}
      <FadeBanner />
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    gap: space.x2,
    paddingHorizontal: space.x3,
    paddingVertical: space.x2,
    pointerEvents: 'box-none',
  },
});
