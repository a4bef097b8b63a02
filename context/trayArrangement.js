// Shares the room that the bars leave between the paper and the tray. Pictures grow from the
// paper's middle, so the tray takes an end of the longer side: the right or the top, which keeps
// the chip far from every other button.

import { gaps } from './LookContext';

const PADDING = gaps.xs / 2;
const DEEPEST_PT = 240;
const MOST_OF_THE_ROOM = 0.3;

// A square pressed by hand.
const PRESSES_SHOWN = 20;
const CELL_PT = { least: 30, onPhones: 37 };

/** How much of the longer side the tray takes. The paper keeps over half the window if it can. */
function depthOf({ window, room, size, gap }, isBeside) {
  const [longer, shorter] = isBeside ? [room.width, room.height] : [room.height, room.width];
  const spare = longer - gap - (window.width * window.height) / 2 / shorter - 1;
  const wanted = Math.min(Math.max(DEEPEST_PT, 3 * size), MOST_OF_THE_ROOM * longer, spare);
  return Math.floor(Math.max(wanted, (isBeside ? 2.5 : 2) * size + 2 * PADDING));
}

/** The largest cells that show a lesson of twenty presses: on a tablet, each with a dice. */
function gridIn(box, { size, isTablet }) {
  for (let cell = Math.max(CELL_PT.onPhones, Math.round(size * 0.7)); ; cell--) {
    // A tile with a dice takes two cells, so the columns come in pairs.
    const columns = 2 * Math.max(1, Math.floor(box.width / cell / 2));
    // Half a row is kept for the signs that say "more".
    const rows = Math.max(1, Math.floor(box.height / cell - 0.5));
    const presses = rows * (isTablet ? columns / 2 : columns);
    if (presses >= PRESSES_SHOWN || cell === CELL_PT.least) {
      const left = Math.round(box.left + (box.width - columns * cell) / 2);
      const top = Math.round(box.top + (box.height - rows * cell) / 2);
      return { left, top, columns, rows, cell };
    }
  }
}

/** The tray at the right. Its top row holds the friend, the chip and the info icon. */
function beside({ room, size, gap }, depth) {
  const box = { ...room, left: room.left + room.width - depth, width: depth };
  const top = size + PADDING;
  return {
    canvas: { ...room, width: Math.max(room.width - depth - gap, size) },
    box,
    chipFromInfo: { left: -size, top: 0 },
    portraitSize: Math.min(size, depth - 2 * size - 2 * PADDING),
    lesson: { left: PADDING, top, width: depth - 2 * PADDING, height: room.height - top },
  };
}

/** The tray at the top. The friend is at its left, and the chip under the info icon at its right. */
function above({ room, size, gap }, depth) {
  const portraitSize = Math.round(size * 0.82);
  const left = PADDING + portraitSize;
  return {
    canvas: {
      ...room,
      top: room.top + depth + gap,
      height: Math.max(room.height - depth - gap, size),
    },
    box: { ...room, height: depth },
    chipFromInfo: { left: 0, top: size },
    portraitSize,
    lesson: { left, top: 0, width: room.width - left - size - PADDING, height: depth },
  };
}

/**
 * Returns the `canvas` box, the corners of `info` and `undo`, and the `tray`: its `box` and, from
 * that box's corner, the friend's `portrait` and the lesson's `grid`.
 */
export function arrangeTray(screen) {
  const { room, size } = screen;
  const isBeside = room.width > room.height;
  const { canvas, box, chipFromInfo, portraitSize, lesson } = (isBeside ? beside : above)(
    screen,
    depthOf(screen, isBeside),
  );
  const info = { left: box.left + box.width - PADDING - size, top: box.top + PADDING };
  const undo = { left: info.left + chipFromInfo.left, top: info.top + chipFromInfo.top };
  const portrait = { left: PADDING, top: PADDING, size: portraitSize };
  return { canvas, info, undo, tray: { box, portrait, grid: gridIn(lesson, screen) } };
}
