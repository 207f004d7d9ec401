import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Scene } from '@/components/scenes/Scene';
import { radius } from '@/theme';

export function OwnAudioBanner(): ReactElement {
  return (
    <View style={styles.banner}>
      <Scene kind="own" variant="banner" />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { height: 104, overflow: 'hidden', borderRadius: radius.medium },
});
