// The turtle from above, facing up, as SVG markup in a 100 × 100 box. The tip of its tail, at the
// middle of the bottom edge, is the pen.

const SKIN = '#8FD16A';
const OUTLINE = '#2E6B34';
const SHELL = '#3FA052';
const PLATE = '#6CC271';
const EYE = '#FFFFFF';
const PUPIL = '#20301F';
const CHEEK = '#F7A399';

// The colours of the two Rotate buttons.
export const LEFT_FLIPPER = '#FFA826';
export const RIGHT_FLIPPER = '#5B3FD6';

const pairOfDots = (x, y, radius, fill) =>
  [x, 100 - x].map((cx) => `<circle cx="${cx}" cy="${y}" r="${radius}" fill="${fill}"/>`).join('');
const outlined = (art) =>
  `<g stroke="${OUTLINE}" stroke-width="2" stroke-linejoin="round" stroke-linecap="round">${art}</g>`;

export const FLIPPERS_ART = outlined(`
  <path d="M39 43C30 32 17 32 13 42C12 46 15 47.5 19 47C24 46.5 28 49 34 56Z" fill="${LEFT_FLIPPER}"/>
  <path d="M61 43C70 32 83 32 87 42C88 46 85 47.5 81 47C76 46.5 72 49 66 56Z" fill="${RIGHT_FLIPPER}"/>
  <path d="M36 64C25 68 22 76 24.5 80C27 84 35 82 43 72ZM64 64C75 68 78 76 75.5 80C73 84 65 82 57 72Z" fill="${SKIN}"/>`);

export const BODY_ART =
  outlined(`
  <path d="M44.5 79Q46.5 91 50 98.5Q53.5 91 55.5 79Z" fill="${SKIN}"/>
  <path d="M50 7.5C60 7.5 65 15 65 23C65 30 60 33 59 40H41C40 33 35 30 35 23C35 15 40 7.5 50 7.5Z" fill="${SKIN}"/>
  <ellipse cx="50" cy="58" rx="23" ry="25" fill="${SHELL}"/>
  <path d="M50 46L60 52V64L50 70L40 64V52Z" fill="${PLATE}"/>
  <path d="M50 46V34M50 70V82M60 52L70 46M40 52L30 46M60 64L70 70M40 64L30 70" fill="none"/>
  <path d="M45.5 25Q50 29.5 54.5 25" fill="none" stroke-width="1.5"/>`) +
  pairOfDots(40, 24.8, 2.3, CHEEK) +
  pairOfDots(44.2, 17.2, 4.6, EYE) +
  pairOfDots(44.6, 16.3, 2.8, PUPIL);

export const TURTLE_ART = FLIPPERS_ART + BODY_ART;
