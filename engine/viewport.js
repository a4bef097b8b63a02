// How much of the turtle's world a sheet of paper shows.

const SHORT_SIDE_UNITS = 480;
const USUAL_FRAME = { width: SHORT_SIDE_UNITS, height: SHORT_SIDE_UNITS };

/**
 * Fits a frame (in units) on paper (in points), centre on centre. Returns the points to a unit
 * and the units in view.
 */
export function viewportOf(paper, frame) {
  const { width, height } = frame ?? USUAL_FRAME;
  const scale = Math.min(paper.width / width, paper.height / height);
  return { scale, width: paper.width / scale, height: paper.height / scale };
}

export const frameOf = (page) => ({ width: page.canvasW, height: page.canvasH });

export function isTurtleLost({ turtle, paper, frame }) {
  const { width, height } = viewportOf(paper, frame);
  return Math.abs(turtle.x) > width / 2 || Math.abs(turtle.y) > height / 2;
}
