/* The page that `render.ts` photographs: every image at its size, labelled with its file. */
import type { ReactElement } from 'react';
import { createRoot } from 'react-dom/client';

import { BrandMark } from '@/components/scenes/BrandMark';
import { Painting } from '@/components/scenes/Painting';
import { Scene } from '@/components/scenes/Scene';
import { paletteFor } from '@/theme/colors';
import { CATEGORIES } from '@/types/sound';

import { ICON_BACKGROUND, ICON_FOREGROUND, iconFrame } from './icon';

interface PlateProps {
  file: string;
  /** The width, and the height unless `height` is given. */
  size: number;
  height?: number;
  children: ReactElement;
}

const KINDS = [...CATEGORIES, 'own'] as const;
const ICON = [...ICON_BACKGROUND, ...ICON_FOREGROUND];

/** Android may mask away all but a circle of 61% of an adaptive icon's width. */
const ADAPTIVE_FRAME = iconFrame(120);
const ADAPTIVE_MARK_SIZE = 480;

/** Android shows the splash image through a circle, which the mark's corners must clear. */
const SPLASH_MARK_SIZE = 760;

function Plate({ file, size, height = size, children }: PlateProps): ReactElement {
  return (
    <div
      data-file={file}
      style={{
        position: 'relative',
        display: 'grid',
        placeItems: 'center',
        width: size,
        height,
      }}
    >
      {children}
    </div>
  );
}

createRoot(document.body).render(
  <>
    <Plate file="icon.png" size={1024}>
      <Painting coats={ICON} frame={iconFrame(74)} />
    </Plate>
    <Plate file="favicon.png" size={64}>
      <Painting coats={ICON} frame={iconFrame(62)} />
    </Plate>
    <Plate file="adaptive-icon.png" size={1024}>
      <Painting coats={ICON_FOREGROUND} frame={ADAPTIVE_FRAME} />
    </Plate>
    <Plate file="adaptive-background.png" size={1024}>
      <Painting coats={ICON_BACKGROUND} frame={ADAPTIVE_FRAME} />
    </Plate>
    <Plate file="adaptive-monochrome.png" size={1024}>
      <BrandMark size={ADAPTIVE_MARK_SIZE} color="white" />
    </Plate>
    <Plate file="notification-icon.png" size={96}>
      <BrandMark size={92} color="white" />
    </Plate>
    <Plate file="splash.png" size={1024}>
      <BrandMark size={SPLASH_MARK_SIZE} color={paletteFor('dark', 'indigo').accent} />
    </Plate>
    <Plate file="splash-light.png" size={1024}>
      <BrandMark size={SPLASH_MARK_SIZE} color={paletteFor('light', 'indigo').accent} />
    </Plate>
    {KINDS.map((kind) => (
      <Plate key={kind} file={`banners/${kind}.jpg`} size={1680} height={372}>
        <Scene kind={kind} variant="banner" />
      </Plate>
    ))}
    {KINDS.map((kind) => (
      <Plate key={kind} file={`artwork/${kind}.jpg`} size={512}>
        <Scene kind={kind} variant="square" />
      </Plate>
    ))}
  </>,
);
