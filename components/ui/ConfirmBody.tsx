import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { space } from '@/theme';

import { AppText } from './AppText';
import { PillButton } from './PillButton';
import { useCloseThen } from './SheetSlot';
import type { Action } from './Tappable';

interface Props {
  message: string;
  confirm: Action;
  /** A second way forward, between the main answer and Cancel. */
  alternative?: Action;
  /** The main answer deletes something. */
  danger?: boolean;
  cancelLabel?: string;
  /** Shown under the message, such as a list of what else is affected. */
  children?: ReactNode;
}

/** The inside of a sheet that asks before it acts. Every answer closes the sheet. */
export function ConfirmBody({
  message,
  confirm,
  alternative,
  danger,
  cancelLabel,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  const closeThen = useCloseThen();

  return (
    <>
      <AppText tone="quiet">{message}</AppText>
      {children}
      <View style={styles.answers}>
        <PillButton
          variant={danger ? 'danger' : 'primary'}
          label={confirm.label}
          onPress={closeThen(confirm.onPress)}
        />
        {alternative && (
          <PillButton
            variant="glass"
            label={alternative.label}
            onPress={closeThen(alternative.onPress)}
          />
        )}
        <PillButton
          variant="plain"
          label={cancelLabel ?? t('common.cancel')}
          onPress={closeThen()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ answers: { gap: space.x2, paddingTop: space.x2 } });
