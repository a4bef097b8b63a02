// Plans the paths for a picture of any size, a slice of work at a time.
//
// The picture is cut into blocks, and each keeps only what can be seen of it. If the budget allows,
// every run of a colour gets a path. If not, lines are merged by colour in batches, which may swap
// two colours where they cross. The newest lines lie on top, so they get the smallest batches.

import { chunksOf, colorGroupsOf, colorRunsOf, pathsOf } from './paths';
import { visibleLinesIn } from './visibleLines';

const BLOCK_SEGMENTS = 1024;

// Up to this size a picture is drawn just as it is, and at once.
const SMALL_PICTURE = 512;

// The canvas draws up to 256 newer segments apart, and no picture is to have over 2,000 paths.
const PATH_BUDGET = 1720;

// Over budget, each block may use this much of the paths that newer ones have left spare.
const SHARE_OF_SPARE = 1 / 3;

// What one slice may do: look through so many blocks, or show so many paths or lines.
const SLICE = { blocks: 12, paths: 192, lines: 5120 };

// Each slice redraws the whole Svg, so a huge picture gets bigger slices, not more.
const SLICES_GROW_PAST = 20_000;

// A line just outside the view may still show its edge.
const EDGE_UNITS = 16;

const sumOf = (numbers) => numbers.reduce((sum, number) => sum + number, 0);

function* findVisible(stretches, { width, height }) {
  const visibleOf = visibleLinesIn({ width: width + EDGE_UNITS, height: height + EDGE_UNITS });
  const slices = chunksOf([...stretches].reverse(), SLICE.blocks);
  const visible = [];
  // A big picture cannot be ready for the next frame, so it does not hold that frame up either.
  if (slices.length > 1) yield;
  for (const slice of slices) {
    visible.push(...slice.map(visibleOf));
    if (slices.length > 1) yield;
  }
  return visible.reverse();
}

/** For each block, its lines in groups of one colour: a group to a path. */
function groupWithinBudget(visible) {
  const runs = visible.map(colorRunsOf);
  if (sumOf(runs.map(({ length }) => length)) <= PATH_BUDGET) return runs;

  const fewest = visible.map((lines) => colorGroupsOf(lines).length);
  const groups = [];
  let spare = PATH_BUDGET - sumOf(fewest);
  for (let at = visible.length - 1; at >= 0; at--) {
    const allowed = fewest[at] + spare * SHARE_OF_SPARE;
    const batchLength = Math.ceil(visible[at].length / Math.floor(allowed / fewest[at]));
    groups[at] =
      runs[at].length <= allowed
        ? runs[at]
        : chunksOf(visible[at], batchLength).flatMap(colorGroupsOf);
    spare -= groups[at].length - fewest[at];
  }
  return groups;
}

/**
 * Yields nothing while it looks, then the blocks as they stand after each slice, and returns them
 * all. Each has its `paths`. Blocks of `earlier` are kept where they can be, so React skips them.
 */
export function* planInk(segments, view, earlier = []) {
  const isSmall = segments.length <= SMALL_PICTURE;
  const stretches = chunksOf(segments, BLOCK_SEGMENTS);
  const visible = isSmall ? stretches : yield* findVisible(stretches, view);
  const groups = groupWithinBudget(visible);
  const blocks = stretches.map((_, at) => earlier[at]);

  // A block still serves if the view is the same, the picture has only grown, and it is no dearer.
  const plannedFor = { view, segmentCount: segments.length, newest: segments.at(-1) };
  const stillServes = (block, at) =>
    block?.view === view &&
    block.newest === segments[block.segmentCount - 1] &&
    block.length === stretches[at].length &&
    block.paths.length <= groups[at].length;

  const growth = Math.max(1, segments.length / SLICES_GROW_PAST);
  let used = 0; // of this slice
  for (let at = blocks.length - 1; at >= 0; at--) {
    if (stillServes(blocks[at], at)) continue;
    const slices =
      Math.max(groups[at].length / SLICE.paths, visible[at].length / SLICE.lines) / growth;
    if (used > 0 && slices > 0 && used + slices > 1) {
      used = 0;
      yield [...blocks];
    }
    used += slices;

    // A heavy block comes in parts, unless some of its lines are on the screen and would blink.
    const paths = pathsOf(groups[at]);
    const isNewOnScreen = earlier.length === 0 ? !isSmall : at > earlier.length;
    for (let part = 1; isNewOnScreen && part < slices; part++) {
      blocks[at] = { paths: paths.slice(0, part * SLICE.paths * growth) };
      yield [...blocks];
    }
    blocks[at] = { paths, length: stretches[at].length, ...plannedFor };
  }
  return blocks;
}
