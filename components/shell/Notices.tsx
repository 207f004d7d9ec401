import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Toast } from '@/components/ui/Toast';
import { useMessage, useSaveFailure } from '@/hooks/useNotices';
import { space } from '@/theme';

/** What must be seen whichever screen or sheet is open. */
export function Notices(): ReactElement {
  const { t } = useTranslation();
  const message = useMessage();
  const retrySave = useSaveFailure();
  const top = useSafeAreaInsets().top + space.x2;

  return (
    <View style={[styles.stack, { top }]}>
      {retrySave && (
        <Toast
          message={t('shell.unsaved')}
          action={{ label: t('common.retry'), onPress: retrySave }}
        />
      )}
      {message && (
        <Toast
          key={message.text}
          message={message.text}
          action={message.undo && { label: t('common.undo'), onPress: message.undo }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: {
    position: 'absolute',
    left: space.x3,
    right: space.x3,
    gap: space.x2,
    pointerEvents: 'box-none',
  },
});
