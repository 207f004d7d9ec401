import type { KindSection } from '@/services/library/sections';
import type { LibrarySound } from '@/stores/library';
import { space, textStyles } from '@/theme';
import type { Kind } from '@/types/sound';

export const TILE_GAP = 10;
export const HEADING_SCALE_LIMIT = 1.5;

/** An own sound has a longer name than a bundled one, and its origin under it. */
const TILES = { bundled: { minWidth: 100, lines: 2 }, own: { minWidth: 134, lines: 4 } };
const TILE_HEIGHT_WITHOUT_TEXT = 70;
/** The widths of the longest line about a kind: alone, and beside the kind's name. */
const ABOUT_WIDTH = 220;
const HEADING_WIDTH = 320;

export interface Room {
  width: number;
  fontScale: number;
}

type Shape =
  | { type: 'heading'; isStacked: boolean }
  | { type: 'tiles'; sounds: LibrarySound[]; columns: number };
type UnplacedRow = Shape & { key: string; kind: Kind; length: number };
export type GridRow = UnplacedRow & { offset: number };

function headingRow(kind: Kind, { width, fontScale }: Room): UnplacedRow {
  const isStacked = HEADING_WIDTH * fontScale > width;
  const aboutLines = isStacked ? Math.ceil((ABOUT_WIDTH * fontScale) / width) : 0;
  const name = textStyles.section.lineHeight * Math.min(fontScale, HEADING_SCALE_LIMIT);
  const about = textStyles.detail.lineHeight * fontScale * aboutLines;
  const length = Math.ceil(space.x2 + name + about + TILE_GAP);
  return { type: 'heading', key: kind, kind, length, isStacked };
}

function tileRows({ kind, sounds }: KindSection, { width, fontScale }: Room): UnplacedRow[] {
  const { minWidth, lines } = TILES[kind === 'own' ? 'own' : 'bundled'];
  const pitch = minWidth * Math.max(1, fontScale) + TILE_GAP;
  const columns = Math.max(1, Math.floor((width + TILE_GAP) / pitch));
  const text = textStyles.label.lineHeight * fontScale * lines;
  const length = Math.ceil(TILE_HEIGHT_WITHOUT_TEXT + text + TILE_GAP);

  return Array.from({ length: Math.ceil(sounds.length / columns) }, (_, row) => {
    const abreast = sounds.slice(row * columns, (row + 1) * columns);
    return { type: 'tiles', key: `${kind} ${row}`, kind, length, columns, sounds: abreast };
  });
}

/** Every row's size and place, known before it is drawn, so the rail can jump to any of them. */
export function planGrid(sections: KindSection[], room: Room): GridRow[] {
  let end = 0;
  return sections
    .flatMap((section) => [headingRow(section.kind, room), ...tileRows(section, room)])
    .map((row) => {
      end += row.length;
      return { ...row, offset: end - row.length };
    });
}
