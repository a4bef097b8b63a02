// Turns lines into SVG paths. Each path is a native view, which iOS also outlines whole, so there
// must be neither many nor long ones.

const LINE_UNITS = 3.2;
const THINNEST_LINE_PT = 2;

const MAX_PATH_LINES = 512;

/** The width of a line in units, at a scale of so many points to the unit. */
export const lineWidthAt = (scale) => Math.max(LINE_UNITS, THINNEST_LINE_PT / scale);

// Far finer than any screen, and a third as long to write and parse.
const short = (units) => Math.round(units * 1e4) / 1e4;

export function pathDataOf(lines) {
  let data = '';
  let last = null;
  for (const line of lines) {
    const { x1, y1, x2, y2 } = line;
    if (last?.x2 !== x1 || last.y2 !== y1) data += ` M ${short(x1)} ${short(y1)}`;
    data += ` L ${short(x2)} ${short(y2)}`;
    last = line;
  }
  return data.slice(1);
}

export const chunksOf = (items, length) =>
  Array.from({ length: Math.ceil(items.length / length) }, (_, chunk) =>
    items.slice(chunk * length, (chunk + 1) * length),
  );

const splitLong = (groups) =>
  groups.flatMap((group) =>
    group.length > MAX_PATH_LINES ? chunksOf(group, MAX_PATH_LINES) : [group],
  );

/** Neighbours of one colour, together. Drawn in turn, these give every crossing its true colour. */
export function colorRunsOf(lines) {
  const runs = [];
  lines.forEach((line, at) => {
    if (line.colorIndex === lines[at - 1]?.colorIndex) runs[runs.length - 1].push(line);
    else runs.push([line]);
  });
  return splitLong(runs);
}

/** All the lines of each colour, together, in the order in which the colours first appear. */
export function colorGroupsOf(lines) {
  const groups = new Map();
  for (const line of lines) {
    if (!groups.has(line.colorIndex)) groups.set(line.colorIndex, []);
    groups.get(line.colorIndex).push(line);
  }
  return splitLong([...groups.values()]);
}

/** A { colorIndex, d } for each group of one colour. */
export const pathsOf = (groups) =>
  groups.map((lines) => ({ colorIndex: lines[0].colorIndex, d: pathDataOf(lines) }));
