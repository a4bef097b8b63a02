// The turtle and its six primitives. Positions are in units from the canvas centre, y down.
// Heading 0 is up, and headings grow clockwise.

const TURN_DEG = 30;
export const STEP_LENGTHS = { big: 40, small: 10 };
export const COLOR_COUNT = 8;

// Stored pictures are redrawn from this table, so it must be the same to the last bit in every
// JavaScript engine. A square root is; Math.sin need not be.
const SIN_60 = Math.sqrt(3) / 2;
const SINES = [0, 0.5, SIN_60, 1, SIN_60, 0.5, 0, -0.5, -SIN_60, -1, -SIN_60, -0.5];

export const HEADINGS = SINES.map((_, index) => index * TURN_DEG);

export const HOME = { x: 0, y: 0, headingDeg: 0 };
export const FRESH_TURTLE = { ...HOME, colorIndex: 0, stepSize: 'big', diceCount: 1 };

const turned = (headingDeg, byDeg) => (headingDeg + byDeg + 360) % 360;
const sine = (deg) => SINES[deg / TURN_DEG];

/** How far one step carries the turtle along each axis. */
export function stride({ headingDeg, stepSize }) {
  const length = STEP_LENGTHS[stepSize];
  return { dx: length * sine(headingDeg), dy: length * sine(turned(headingDeg, -90)) };
}

const EFFECTS = {
  step: (turtle) => {
    const { dx, dy } = stride(turtle);
    return { x: turtle.x + dx, y: turtle.y + dy };
  },
  left: ({ headingDeg }) => ({ headingDeg: turned(headingDeg, -TURN_DEG) }),
  right: ({ headingDeg }) => ({ headingDeg: turned(headingDeg, TURN_DEG) }),
  color: ({ colorIndex }) => ({ colorIndex: (colorIndex + 1) % COLOR_COUNT }),
  size: ({ stepSize }) => ({ stepSize: stepSize === 'big' ? 'small' : 'big' }),
  center: () => HOME,
};

export const PRIMITIVES = Object.keys(EFFECTS);

/** The turtle after one primitive, and the segment it drew, if any. */
export function perform(before, kind) {
  const turtle = { ...before, ...EFFECTS[kind](before) };
  const segment =
    kind === 'step'
      ? { x1: before.x, y1: before.y, x2: turtle.x, y2: turtle.y, colorIndex: turtle.colorIndex }
      : null;
  return { turtle, segment };
}
