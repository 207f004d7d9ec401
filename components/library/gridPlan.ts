import { clamp } from '@/rules/numbers';
import type { KindSection } from '@/services/library/sections';
import type { LibrarySound } from '@/stores/library';
import { space, textStyles } from '@/theme';
import type { Kind } from '@/types/sound';

export const TILE_GAP = 10;
export const HEADING_SCALE_LIMIT = 1.5;

/** An own sound has a longer name than a bundled one, and its origin under it. */
const TILES = { bundled: { minWidth: 100, lines: 2 }, own: { minWidth: 134, lines: 4 } };
const TILE_HEIGHT_WITHOUT_TEXT = 70;
/** The size of the largest bundled section. A further column would stay empty. */
const MAX_COLUMNS = 8;
/** The widths of the longest line about a kind: alone, and beside the kind's name. */
const ABOUT_WIDTH = 220;
const HEADING_WIDTH = 320;

export interface GridMetrics {
  width: number;
  fontScale: number;
}

type Shape =
  | { type: 'heading'; isStacked: boolean }
  | { type: 'tiles'; sounds: LibrarySound[]; columns: number };
type SizedRow = Shape & { key: string; kind: Kind; length: number };
export type GridRow = SizedRow & { offset: number };

function createHeadingRow(kind: Kind, { width, fontScale }: GridMetrics): SizedRow {
  const isStacked = HEADING_WIDTH * fontScale > width;
  const aboutLines = isStacked ? Math.ceil((ABOUT_WIDTH * fontScale) / width) : 0;
  const name = textStyles.section.lineHeight * Math.min(fontScale, HEADING_SCALE_LIMIT);
  const about = textStyles.detail.lineHeight * fontScale * aboutLines;
  const length = Math.ceil(space.x2 + name + about + TILE_GAP);
  return { type: 'heading', key: kind, kind, length, isStacked };
}

function createTileRows(
  { kind, sounds }: KindSection,
  { width, fontScale }: GridMetrics,
): SizedRow[] {
  const { minWidth, lines } = TILES[kind === 'own' ? 'own' : 'bundled'];
  const pitch = minWidth * Math.max(1, fontScale) + TILE_GAP;
  const columns = clamp(Math.floor((width + TILE_GAP) / pitch), 1, MAX_COLUMNS);
  const text = textStyles.label.lineHeight * fontScale * lines;
  const length = Math.ceil(TILE_HEIGHT_WITHOUT_TEXT + text + TILE_GAP);

  return Array.from({ length: Math.ceil(sounds.length / columns) }, (_, row) => {
    const rowSounds = sounds.slice(row * columns, (row + 1) * columns);
    return { type: 'tiles', key: `${kind} ${row}`, kind, length, columns, sounds: rowSounds };
  });
}

function addOffsets(rows: SizedRow[]): GridRow[] {
  let end = 0;
  return rows.map((row) => {
    end += row.length;
    return { ...row, offset: end - row.length };
  });
}

/** Each row's length and offset, computed before rendering so that the rail can scroll to any row. */
export function planGrid(sections: KindSection[], metrics: GridMetrics): GridRow[] {
  return addOffsets(
    sections.flatMap((section) => [
      createHeadingRow(section.kind, metrics),
      ...createTileRows(section, metrics),
    ]),
  );
}

/** A grid without headings. Own sounds have larger tiles, so they start a new row. */
export function planFlatGrid(sections: KindSection[], metrics: GridMetrics): GridRow[] {
  const sounds = sections.flatMap((section) => section.sounds);
  const bundledSounds = sounds.filter(({ kind }) => kind !== 'own');
  const ownSounds = sounds.filter(({ kind }) => kind === 'own');
  return addOffsets([
    ...createTileRows({ kind: sections[0].kind, sounds: bundledSounds }, metrics),
    ...createTileRows({ kind: 'own', sounds: ownSounds }, metrics),
  ]);
}
