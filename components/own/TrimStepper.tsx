import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RoundButton } from '@/components/ui/RoundButton';
import { getTrimStep } from '@/rules/own/trim';

import type { TrimEdgeProps } from './TrimHandle';
import { formatTrimTime } from './formatTrimTime';

/** Shows the time of `edge`, with buttons that move it by one step. */
export function TrimStepper({ edge, time, durationSec, onCommit }: TrimEdgeProps): ReactElement {
  const { t } = useTranslation();
  const step = getTrimStep(durationSec);
  return (
    <View style={styles.row}>
      <RoundButton
        variant="plain"
        icon="minus"
        iconSize={18}
        label={t(`own.trim.${edge}.earlier`)}
        onPress={() => onCommit(time - step)}
      />
      <View>
        <AppText variant="tab" tone="quiet" align="center">
          {t(`own.trim.${edge}.label`)}
        </AppText>
        <AppText variant="strong" align="center" style={styles.time}>
          {formatTrimTime(time, durationSec)}
        </AppText>
      </View>
      <RoundButton
        variant="plain"
        icon="plus"
        iconSize={18}
        label={t(`own.trim.${edge}.later`)}
        onPress={() => onCommit(time + step)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  time: { fontVariant: ['tabular-nums'] },
});
