// Lays a lesson out in rows. Identical neighbours overlap like a hand of cards, each still showing
// its edge. All lengths are in tile sizes.

import { commandWidthOf } from '../../../components/art/CommandPicture';
import { isSamePress } from '../../../engine/friends';

export const ROW_HEIGHT = 1.22;
const TILE_GAP = 0.12;
const EDGE = 0.32;

// As many as a child can count at a glance.
const TALLEST_STACK = 5;

// A square pressed by hand.
const ALWAYS_SHOWN = 20;

/** A command with a dice is never stacked, since that would hide the dice. */
function stacksOf(program) {
  const stacks = [];
  for (const command of program) {
    const stack = stacks.at(-1);
    const joins =
      stack?.length < TALLEST_STACK && command.repeat === 1 && isSamePress(stack[0], command);
    if (joins) stack.push(command);
    else stacks.push([command]);
  }
  return stacks;
}

/** Rows of at most `width`, each as { tiles: [{ command, left }], width }. */
export function rowsOf(program, width) {
  const rows = [];
  for (const stack of stacksOf(program)) {
    const stackWidth = commandWidthOf(stack[0]) + EDGE * (stack.length - 1);
    const fits = rows.at(-1)?.width + TILE_GAP + stackWidth <= width;
    if (!fits) rows.push({ tiles: [], width: -TILE_GAP });
    const row = rows.at(-1);
    stack.forEach((command, at) =>
      row.tiles.push({ command, left: row.width + TILE_GAP + EDGE * at }),
    );
    row.width += TILE_GAP + stackWidth;
  }
  return rows;
}

/** The first and last rows to show: enough for 20 presses if `height` allows, with `focus` in them. */
export function rowsInView(rows, { width, height, focus }) {
  const wanted = Math.max(
    2,
    Math.ceil(ALWAYS_SHOWN / Math.floor((width + TILE_GAP) / (1 + TILE_GAP))),
  );
  const count = Math.max(1, Math.min(wanted, Math.floor(height / ROW_HEIGHT)));
  const focused = rows.findLastIndex(({ tiles }) => tiles.some(({ command }) => command === focus));
  const first = Math.max(0, focused + 1 - count);
  return { first, last: Math.min(first + count, rows.length) - 1 };
}
