// Pictures and stored albums of any size.

import { perFriend } from '../../engine/friends';
import { packSegments } from '../../engine/packing';
import { FRESH_TURTLE, perform } from '../../engine/turtle';
import { writePage } from '../../services/saving/records';
import { pressesOf, programOf } from './programs';

function walk(turtle, segments, kind) {
  const done = perform(turtle, kind);
  if (done.segment) segments.push(done.segment);
  return done.turtle;
}

/** What some presses draw from a `start`, with no limit. They may call on `lessons`. */
export function drawnBy(text, lessons = {}, start = FRESH_TURTLE) {
  const segments = [];
  let turtle = start;
  const follow = (presses) =>
    pressesOf(presses).forEach(({ button, repeat }) => {
      for (let pass = 0; pass < repeat; pass++) {
        if (button in lessons) follow(lessons[button]);
        else turtle = walk(turtle, segments, button);
      }
    });
  follow(text);
  return { segments, turtle };
}

/** Twelve squares in one colour: 96 segments. */
export const flower = () =>
  drawnBy('12 owl', { monkey: '2 step, 3 right', owl: '4 monkey, right' });

/** Circles round a point, with a new colour for every step: 10,368 segments. */
export const rosette = (circles = 432) =>
  drawnBy(`${circles} owl`, { monkey: 'step, right, color', owl: '24 monkey, right' });

/** Repeatable dice: each call gives a whole number below `sides`. */
export function rollerFrom(seed) {
  let random = seed;
  return (sides) => (random = (random * 48271) % 2147483647) % sides;
}

/** A seeded random walk that stays on the canvas, changing colour every `colorEvery` steps. */
export function scribble(length, { seed = 1, colorEvery = 50 } = {}) {
  const segments = [];
  let turtle = FRESH_TURTLE;
  const roll = rollerFrom(seed);
  const move = (kind) => (turtle = walk(turtle, segments, kind));
  while (segments.length < length) {
    if (segments.length > 0 && segments.length % colorEvery === 0) move('color');
    if (Math.abs(turtle.x) > 280 || Math.abs(turtle.y) > 195) move('center');
    if (roll(9) === 0) move('size');
    for (let turns = roll(12); turns > 0; turns--) move('right');
    move('step');
  }
  return { segments, turtle };
}

/** A page as the state holds it, with its segments packed. */
export function pageOf(id, { segments, turtle }, { createdAt = 1, lessons = {} } = {}) {
  return {
    id,
    createdAt,
    packedSegments: packSegments(segments),
    canvasW: 680,
    canvasH: 480,
    certificates: perFriend((friend) => programOf(lessons[friend] ?? '')),
    finalTurtle: turtle,
  };
}

/** Pages p1, p2, … where page n has n segments, unless `length` says otherwise. */
export const pagesOf = (count, length = (number) => number) =>
  Array.from({ length: count }, (_, index) =>
    pageOf(`p${index + 1}`, scribble(length(index + 1), { seed: index + 1 }), {
      createdAt: index + 1,
    }),
  );

export const storedAlbum = (pages) => ({
  album: JSON.stringify(pages.map(({ id }) => id)),
  ...Object.fromEntries(pages.map((page) => [`album:${page.id}`, writePage(page)])),
});

export const lengthOf = ({ x1, y1, x2, y2 }) => Math.round(Math.hypot(x2 - x1, y2 - y1));

export const headingOf = ({ x1, y1, x2, y2 }) =>
  (Math.round((Math.atan2(x2 - x1, y1 - y2) * 180) / Math.PI) + 360) % 360;

export const joins = (earlier, later) => earlier.x2 === later.x1 && earlier.y2 === later.y1;

/** The segments that some Paths draw, as { x1, y1, x2, y2, color }. */
export function linesOf(paths) {
  return paths.flatMap(({ d, stroke: color }) => {
    const points = [...d.matchAll(/([ML]) (\S+) (\S+)/g)].map(([, verb, x, y]) => ({
      verb,
      x: Number(x),
      y: Number(y),
    }));
    return points.flatMap(({ verb, x: x2, y: y2 }, at) =>
      verb === 'L' ? { x1: points[at - 1].x, y1: points[at - 1].y, x2, y2, color } : [],
    );
  });
}
