import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useScaledWindow } from '@/components/ui/useScaledWindow';
import { radius } from '@/theme';
import type { Kind } from '@/types/sound';

import { Scene } from './Scene';

interface Props {
  kind: Kind;
  /** Below this scaled height the banner is omitted, so that the sheet's controls stay in view. */
  minWindowHeight?: number;
}

/** The decorative scene at the top of a sheet. */
export function SheetBanner({ kind, minWindowHeight = 660 }: Props): ReactElement | null {
  if (useScaledWindow().height < minWindowHeight) return null;
  return (
    <View style={styles.banner}>
      <Scene kind={kind} variant="banner" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 104, overflow: 'hidden', borderRadius: radius.medium },
});
