// How much of the turtle's world is in view. One rule serves the canvas and the album's pages:
// show the frame, centre on centre, as large as it fits. The frame is the smallest box round the
// centre that holds all the ink which was in view when it was drawn, and is never under 480 units.

import { stride } from './turtle';

export const USUAL_FRAME = { width: 480, height: 480 };

// Room for a line's own width, in units.
const INK_MARGIN = 6;

const TURTLE_UNITS = 46;
const SMALLEST_TURTLE_PT = 34;
const TURTLE_SHARES = { big: 1, small: 0.62 };

/** Fits a frame (in units) into a size (in points): the points to a unit, and the units in view. */
export function viewportOf(size, frame) {
  const scale = Math.min(size.width / frame.width, size.height / frame.height);
  return { scale, width: size.width / scale, height: size.height / scale };
}

/** A quick test: true only of segments that lie wholly outside a box round the centre. */
export function isOutside({ x1, y1, x2, y2 }, { width, height }) {
  const gapX = Math.abs(x1 + x2) - Math.abs(x1 - x2);
  const gapY = Math.abs(y1 + y2) - Math.abs(y1 - y2);
  return gapX > width || gapY > height;
}

/** The shares of the way along one axis at which a line enters and leaves an extent. */
function crossings(from, to, extent) {
  if (from === to) return [0, 1];
  const [a, b] = [(-extent / 2 - from) / (to - from), (extent / 2 - from) / (to - from)];
  return [Math.max(0, Math.min(a, b)), Math.min(1, Math.max(a, b))];
}

const extentFor = (a, b) => 2 * (Math.max(Math.abs(a), Math.abs(b)) + INK_MARGIN);

function isWithin(a, b, extent) {
  const reach = extent / 2 - INK_MARGIN;
  return a >= -reach && a <= reach && b >= -reach && b <= reach;
}

function grownFrame(frame, { x1, y1, x2, y2 }, view) {
  const [alongX, alongY] = [crossings(x1, x2, view.width), crossings(y1, y2, view.height)];
  const [enters, leaves] = [Math.max(alongX[0], alongY[0]), Math.min(alongX[1], alongY[1])];
  if (enters > leaves) return frame;

  function grown(side, from, to) {
    const needed = extentFor(from + enters * (to - from), from + leaves * (to - from));
    return Math.max(frame[side], Math.floor(Math.min(needed, view[side])));
  }
  const [width, height] = [grown('width', x1, x2), grown('height', y1, y2)];
  return width === frame.width && height === frame.height ? frame : { width, height };
}

/**
 * The frame, grown to hold the part of a segment that is in `view`. It never outgrows that view,
 * so drawing changes no scale, and it is in whole units, so rounding errors cannot add up.
 */
export function frameWith(frame, segment, view) {
  const { x1, y1, x2, y2 } = segment;
  const isHeld = isWithin(x1, x2, frame.width) && isWithin(y1, y2, frame.height);
  return isHeld || isOutside(segment, view) ? frame : grownFrame(frame, segment, view);
}

/** The frame of a picture, given the units that were in view of it. */
export const frameAround = (segments, view) =>
  segments.reduce((frame, segment) => frameWith(frame, segment, view), USUAL_FRAME);

/** The turtle's width in points. It keeps that when the view zooms out, so it is easy to find. */
export function turtleSizeOn(canvasSize, stepSize) {
  const { scale } = viewportOf(canvasSize, USUAL_FRAME);
  return Math.max(TURTLE_UNITS * scale, SMALLEST_TURTLE_PT) * TURTLE_SHARES[stepSize];
}

/** Where the middle of the turtle's body is, in points from the canvas's centre, and its size. */
export function turtleBodyOf({ turtle, canvasSize, frame }) {
  const { scale } = viewportOf(canvasSize, frame);
  const size = turtleSizeOn(canvasSize, turtle.stepSize);
  const { dx, dy } = stride(turtle);
  const toMiddle = size / 2 / Math.hypot(dx, dy);
  return { x: turtle.x * scale + dx * toMiddle, y: turtle.y * scale + dy * toMiddle, size };
}

/** Whether less than half of the turtle's body is on the canvas. */
export function isTurtleLost(state) {
  const { x, y, size } = turtleBodyOf(state);
  const shareWithin = (middle, extent) =>
    Math.max(0, Math.min(1, 0.5 + (extent / 2 - Math.abs(middle)) / size));
  return shareWithin(x, state.canvasSize.width) * shareWithin(y, state.canvasSize.height) < 0.5;
}
