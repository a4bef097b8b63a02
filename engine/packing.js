// Packs a picture's segments into text, losslessly. Every segment is one of 24 steps and starts
// where the last one ended or at the centre, so it takes one letter, after at most two marks:
//
//   a-l  a big step at heading 0°, 30°, … 330°     0-7  the colour from here on
//   m-x  a small step, likewise                    .    back to the centre

import { MAX_SEGMENTS } from './limits';
import { HEADINGS, stride } from './turtle';

const LETTERS = 'abcdefghijklmnopqrstuvwx';
const COLOR_DIGITS = '01234567';
const BACK_TO_CENTRE = '.';
const STRIDES = ['big', 'small'].flatMap((stepSize) =>
  HEADINGS.map((headingDeg) => stride({ headingDeg, stepSize })),
);
const FIRST_LETTER_CODE = LETTERS.charCodeAt(0);

// Phones run JavaScript with no JIT, where a closure or an array for each segment costs dearly.
const keyOf = (dx, dy) => 100 * Math.round(dx) + Math.round(dy);
const STRIDES_BY_KEY = new Map(
  STRIDES.map((one, at) => [keyOf(one.dx, one.dy), { ...one, letter: LETTERS[at] }]),
);

function letterOf({ x1, y1, x2, y2 }) {
  const nearest = STRIDES_BY_KEY.get(keyOf(x2 - x1, y2 - y1));
  return nearest && x1 + nearest.dx === x2 && y1 + nearest.dy === y2 ? nearest.letter : null;
}

/** Throws on a segment that the format cannot hold, since its page would vanish on relaunch. */
export function packSegments(segments) {
  const marks = [];
  let last = { x2: 0, y2: 0, colorIndex: 0 };
  for (const segment of segments) {
    const { x1, y1, colorIndex } = segment;
    const joinsLast = x1 === last.x2 && y1 === last.y2;
    const letter = letterOf(segment);
    if (!letter || !COLOR_DIGITS[colorIndex] || !(joinsLast || (x1 === 0 && y1 === 0))) {
      throw new Error(`Cannot pack the segment ${JSON.stringify(segment)}`);
    }
    if (!joinsLast) marks.push(BACK_TO_CENTRE);
    if (colorIndex !== last.colorIndex) marks.push(COLOR_DIGITS[colorIndex]);
    marks.push(letter);
    last = segment;
  }
  return marks.join('');
}

/** Follows packed text, reporting each segment, and returns the point where it ends. */
function retrace(packed, onSegment) {
  let [x, y, colorIndex] = [0, 0, 0];
  for (let at = 0; at < packed.length; at++) {
    const letter = packed.charCodeAt(at) - FIRST_LETTER_CODE;
    if (letter >= 0) {
      const { dx, dy } = STRIDES[letter];
      onSegment(x, y, x + dx, y + dy, colorIndex);
      x += dx;
      y += dy;
    } else if (packed[at] === BACK_TO_CENTRE) {
      x = y = 0;
    } else {
      colorIndex = Number(packed[at]);
    }
  }
  return { x, y };
}

export function unpackSegments(packed) {
  const segments = [];
  retrace(packed, (x1, y1, x2, y2, colorIndex) => segments.push({ x1, y1, x2, y2, colorIndex }));
  return segments;
}

/** Whether the text is a picture that a turtle standing here could have drawn, and can go on with. */
export function isPackedPicture(packed, turtle) {
  if (/[^a-x0-7.]/.test(packed) || !LETTERS.includes(packed.at(-1))) return false;
  let count = 0;
  const end = retrace(packed, () => count++);
  const standsAt = ({ x, y }) => turtle.x === x && turtle.y === y;
  return count <= MAX_SEGMENTS && (standsAt(end) || standsAt({ x: 0, y: 0 }));
}
