import { useId, type ReactElement } from 'react';
import Svg, { Defs, LinearGradient, Path, RadialGradient, Stop } from 'react-native-svg';

import type { Coat, Gradient } from './coats';
import type { Frame } from './frames';

interface PaintingProps {
  coats: Coat[];
  frame: Frame;
}

/** Paints coats so that the frame covers the parent, cropped at its sides or its top. */
export function Painting({ coats, frame }: PaintingProps): ReactElement {
  // Ids are shared across a web page, where a gradient in a hidden tab blanks its namesakes.
  const id = useId();
  const { left, right, top, bottom } = frame;
  return (
    <Svg
      width="100%"
      height="100%"
      viewBox={`${left} ${top} ${right - left} ${bottom - top}`}
      preserveAspectRatio="xMidYMax slice"
    >
      <Defs>
        {coats.map(({ paint }, index) =>
          typeof paint === 'string' ? null : <Shading key={index} id={id + index} {...paint} />,
        )}
      </Defs>
      {coats.map(({ path, paint, opacity, pen, transform }, index) => {
        const ink = typeof paint === 'string' ? paint : `url(#${id + index})`;
        // A path's own `opacity` would cost Android an offscreen layer.
        return pen ? (
          <Path
            key={index}
            d={path}
            transform={transform}
            fill="none"
            stroke={ink}
            strokeOpacity={opacity}
            strokeWidth={pen}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ) : (
          <Path key={index} d={path} transform={transform} fill={ink} fillOpacity={opacity} />
        );
      })}
    </Svg>
  );
}

function Shading({ id, direction, stops }: Gradient & { id: string }): ReactElement {
  const children = stops.map(({ offset, color, opacity }) => (
    <Stop key={offset} offset={offset} stopColor={color} stopOpacity={opacity} />
  ));
  return direction === 'down' ? (
    <LinearGradient id={id} x2="0%" y2="100%">
      {children}
    </LinearGradient>
  ) : (
    <RadialGradient id={id}>{children}</RadialGradient>
  );
}
