// The controls that the icon font cannot say to a four-year-old. Its turning arrows read as undo
// and redo, and its target as a camera, so these show the turtle itself.

import { memo } from 'react';
import { SvgXml } from 'react-native-svg';

import { square } from '../shapes';
import { TURTLE_ART } from './turtleArt';

const turtle = (y, scale, tiltDeg = 0) =>
  `<g transform="translate(50 ${y}) rotate(${tiltDeg}) scale(${scale}) translate(-50 -52)">${TURTLE_ART}</g>`;

const bold = (d, width) =>
  `<path d="${d}" fill="none" stroke="currentColor" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;

const TURN_RIGHT = `
  ${bold('M13 62A39 39 0 0 1 74 23', 11)}
  <path d="M97 48L63 39L88 11Z" fill="currentColor"/>
  ${turtle(64, 0.62, 30)}`;

export const DRAWN_ICONS = {
  right: TURN_RIGHT,
  left: `<g transform="matrix(-1 0 0 1 100 0)">${TURN_RIGHT}</g>`,
  center: bold('M18 33V18H33M67 18H82V33M82 67V82H67M33 82H18V67', 8) + turtle(50, 0.58),
  rake: `<g transform="rotate(35 50 50)">
    ${bold('M50 4V58', 9)}
    ${bold('M22 82V60H78V82M40.7 60V82M59.3 60V82', 8)}
  </g>`,
};

export const DrawnIcon = memo(function DrawnIcon({ name, size, color }) {
  const xml = `<svg viewBox="0 0 100 100">${DRAWN_ICONS[name]}</svg>`;
  return <SvgXml xml={xml} color={color} {...square(size)} />;
});
