import { memo, type ReactElement, useCallback } from 'react';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { type EditableLayer, useLayer } from '@/hooks/useLayer';
import { radius, themedStyles } from '@/theme';

import { COMPOSITOR_LAYER } from './compositorLayer';
import type { PadGeometry } from './geometry';
import { LayerGlow } from './LayerGlow';
import { PadIcon } from './PadIcon';
import { usePadAccessibility } from './usePadAccessibility';
import { usePadDrag } from './usePadDrag';

interface Props extends PadGeometry {
  layerId: string;
  isSelected: boolean;
  onSelect: (layerId: string) => void;
}

/** One layer on the Spatial Pad: its draggable icon, over its glow. */
export const PadLayer = memo(function PadLayer(props: Props): ReactElement | null {
  const layer = useLayer(props.layerId);
  return layer && <DraggableLayer {...props} layer={layer} />;
});

function DraggableLayer(props: Props & { layer: EditableLayer }): ReactElement {
  const { layer, layerId, iconSize, unitRadius, isSelected, onSelect } = props;
  const styles = useStyles();
  const selectLayer = useCallback(() => onSelect(layerId), [layerId, onSelect]);

  const { gesture, storedPosition, position } = usePadDrag({
    layerId,
    unitRadius,
    onTouch: selectLayer,
    onMove: layer.applyChange,
  });
  const accessibilityProps = usePadAccessibility({
    name: layer.sound.name,
    position: storedPosition,
    onSelect: selectLayer,
    onMove: layer.applyChange,
  });
  const translation = useAnimatedStyle(() => {
    const { x, y } = position.get();
    return { transform: [{ translateX: x * unitRadius }, { translateY: -y * unitRadius }] };
  });

  return (
    <>
      <LayerGlow layer={layer} position={position} unitRadius={unitRadius} />
      <GestureDetector gesture={gesture}>
        <Animated.View
          {...accessibilityProps}
          style={[styles.icon, isSelected && styles.selected, translation]}
        >
          <PadIcon layer={layer} size={iconSize} isSelected={isSelected} />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

const useStyles = themedStyles((palette) => ({
  icon: {
    ...COMPOSITOR_LAYER,
    position: 'absolute',
    zIndex: 1,
    borderRadius: radius.pill,
    outlineColor: palette.accent,
    outlineOffset: 4,
    cursor: 'pointer',
  },
  selected: { zIndex: 2 },
}));
