// What the buttons show of a run. The turtle changes 17 times a second, which would flicker, so
// the buttons follow it at a pace that stays under three flashes a second.

import { PULSE, withCues } from './cues';
import { isFriend } from './friends';

const TICKS_BETWEEN_LOOKS = 4;
const TICKS_BETWEEN_PULSES = 7;

/**
 * `roles` tells the friend at work from those that called it, `loops` holds the passes of each
 * button being repeated, and `waiting` counts each friend's taps that have not begun.
 */
export function spotlightOn(jobs, { colorIndex, stepSize }) {
  const spotlight = { colorIndex, stepSize, roles: {}, loops: {}, waiting: {} };
  for (const { button, trail } of jobs) {
    if (!trail) {
      spotlight.waiting[button] = (spotlight.waiting[button] ?? 0) + 1;
      continue;
    }
    trail.forEach((link, depth) => {
      if (link.passes > 1) spotlight.loops[link.button] ??= link;
      if (isFriend(link.button)) {
        spotlight.roles[link.button] = depth === trail.length - 2 ? 'working' : 'calling';
      }
    });
  }
  return spotlight;
}

/** Returns a function that gives the changes to `spotlight` and `cues` that one tick may make. */
export function pacedSignals() {
  let tick = 0;
  let lookedAt = 0;
  const pulsedAt = {};

  return ({ jobs, turtle, kind, cues }) => {
    const changes = {};
    tick++;
    if (tick - lookedAt >= TICKS_BETWEEN_LOOKS) {
      lookedAt = tick;
      changes.spotlight = spotlightOn(jobs, turtle);
    }
    if (tick - (pulsedAt[kind] ?? -Infinity) >= TICKS_BETWEEN_PULSES) {
      pulsedAt[kind] = tick;
      changes.cues = withCues(cues, { [kind]: PULSE });
    }
    return changes;
  };
}
