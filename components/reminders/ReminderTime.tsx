import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { textStyles, type Tone } from '@/theme';

/** Captures from the first digit to the last. The day period can precede or follow it. */
const DIGITS_PATTERN = /(\p{Nd}.*\p{Nd})/u;

/** Keeps the time on one line beside the switch at 320 points. */
const MAX_FONT_SCALE = 1.4;

/** A formatted time of day, with large digits and a small day period (AM or PM). */
export function ReminderTime({ text, tone }: { text: string; tone: Tone }): ReactElement {
  const [prefix, digits, suffix] = text.split(DIGITS_PATTERN);
  return (
    <AppText variant="clock" tone={tone} maxFontSizeMultiplier={MAX_FONT_SCALE}>
      <Text style={styles.dayPeriod}>{prefix}</Text>
      {digits}
      <Text style={styles.dayPeriod}>{suffix}</Text>
    </AppText>
  );
}

const styles = StyleSheet.create({
  dayPeriod: { fontSize: textStyles.strong.fontSize, letterSpacing: 0 },
});
