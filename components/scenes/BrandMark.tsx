import type { ReactElement } from 'react';
import { View } from 'react-native';

import { MARK_FRAME, drawMark } from './drawings/mark';
import { Painting } from './Painting';

interface BrandMarkProps {
  size: number;
  color: string;
}

/** Tinroof's mark in one colour. It is decoration, so screen readers pass over it. */
export function BrandMark({ size, color }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Painting coats={drawMark(color)} frame={MARK_FRAME} />
    </View>
  );
}
