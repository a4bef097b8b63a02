// Turns segments into SVG paths.

const LINE_UNITS = 3.2;
const THINNEST_LINE_PT = 2;

/** The width of a line in units, at a scale of so many points to the unit. */
export const lineWidthAt = (scale) => Math.max(LINE_UNITS, THINNEST_LINE_PT / scale);

// Far finer than any screen, and a third as long to write and parse.
const short = (units) => Math.round(units * 1e4) / 1e4;

/**
 * One { colorIndex, d } for each run of a colour in segments[from] to segments[to - 1]. Only
 * neighbours are merged, so later lines still cover earlier ones.
 */
export function pathsOf(segments, from, to) {
  const runs = [];
  for (let at = from; at < to; at++) {
    const { x1, y1, x2, y2, colorIndex } = segments[at];
    const last = segments[at - 1];
    const continuesRun = at > from && last.colorIndex === colorIndex;
    if (!continuesRun) runs.push({ colorIndex, parts: [] });
    const { parts } = runs[runs.length - 1];
    if (!continuesRun || last.x2 !== x1 || last.y2 !== y1) parts.push('M', short(x1), short(y1));
    parts.push('L', short(x2), short(y2));
  }
  return runs.map(({ colorIndex, parts }) => ({ colorIndex, d: parts.join(' ') }));
}
