import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Kind } from '@/types/sound';

import { FRAMES, type SceneVariant } from './frames';
import { Painting } from './Painting';
import { sceneCoats } from './sceneCoats';

interface SceneProps {
  kind: Kind;
  variant: SceneVariant;
}

/** The still picture of a kind of sound. It fills its parent, and is dark in both themes. */
export const Scene = memo(function Scene({ kind, variant }: SceneProps): ReactElement {
  return (
    <View aria-hidden style={styles.fill}>
      <Painting coats={sceneCoats(kind, variant)} frame={FRAMES[variant]} />
    </View>
  );
});

const styles = StyleSheet.create({
  fill: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
