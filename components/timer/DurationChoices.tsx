import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { ARROW_NAVIGATION_PROPS } from '@/components/ui/focusNavigation';
import { Tappable } from '@/components/ui/Tappable';
import type { TimerForm } from '@/hooks/useTimerForm';
import { PRESET_MINUTES } from '@/rules/sleepTimer';
import { glassSurface, radius, space, themedStyles, wash } from '@/theme';

/** The preset lengths, and Custom. */
export function DurationChoices({ form }: { form: TimerForm }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCustom = form.typedMinutes !== null;

  return (
    <View
      {...ARROW_NAVIGATION_PROPS}
      role="radiogroup"
      aria-label={t('timer.modes.duration')}
      style={styles.grid}
    >
      {PRESET_MINUTES.map((minutes) => (
        <Choice
          key={minutes}
          label={t('timer.preset', { count: minutes })}
          isChosen={!isCustom && minutes === form.minutes}
          onPress={() => form.change({ minutes, typedMinutes: null })}
        >
          <AppText variant="section">{minutes}</AppText>
          <AppText variant="label">{t('timer.min')}</AppText>
        </Choice>
      ))}
      <Choice
        label={t('timer.custom')}
        isChosen={isCustom}
        onPress={() => form.change({ typedMinutes: form.typedMinutes ?? '' })}
      >
        <AppText variant="strong">{t('timer.custom')}</AppText>
      </Choice>
    </View>
  );
}

interface ChoiceProps {
  label: string;
  isChosen: boolean;
  onPress: () => void;
  children: ReactNode;
}

function Choice({ label, isChosen, onPress, children }: ChoiceProps): ReactElement {
  const styles = useStyles();
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onPress}
      style={[styles.choice, isChosen && styles.chosen]}
    >
      <View style={styles.words}>{children}</View>
    </Tappable>
  );
}

const useStyles = themedStyles((palette) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.x2 },
  choice: {
    ...glassSurface(palette),
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: '31%',
    minHeight: 60,
    padding: space.x2,
    borderRadius: radius.small,
  },
  chosen: {
    backgroundColor: wash(palette.accent),
    borderColor: palette.accent,
    boxShadow: `0 0 0 1px ${palette.accent}`,
  },
  words: { flexDirection: 'row', alignItems: 'baseline', gap: space.x1 },
}));
