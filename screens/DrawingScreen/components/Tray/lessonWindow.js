// Lays a lesson out on the tray's grid, in reading order, and picks the rows that are in view.

/** A command with a dice takes two cells. */
const cellsOf = ({ repeat }) => (repeat > 1 ? 2 : 1);

/** The index of each row's first command. */
function rowStartsOf(program, columns) {
  const starts = [];
  for (let at = 0, used = columns; at < program.length; at++) {
    const cells = cellsOf(program[at]);
    used += cells;
    if (used > columns) {
      starts.push(at);
      used = cells;
    }
  }
  return starts;
}

/**
 * The `tiles` in view, as { command, row, column }, from `firstRow` on. The view goes no further
 * from the beginning than it must to hold the command `focus`.
 */
export function lessonWindow(program, { columns, rows }, focus) {
  const starts = rowStartsOf(program, columns);
  const focusAt = program.lastIndexOf(focus);
  const firstRow = Math.max(0, starts.findLastIndex((start) => start <= focusAt) + 1 - rows);
  const tiles = [];
  for (let row = firstRow; row < Math.min(firstRow + rows, starts.length); row++) {
    let column = 0;
    for (const command of program.slice(starts[row], starts[row + 1])) {
      tiles.push({ command, row, column });
      column += cellsOf(command);
    }
  }
  return { tiles, firstRow, hasEarlier: firstRow > 0, hasLater: firstRow + rows < starts.length };
}
