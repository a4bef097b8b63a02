// The queue: performs one primitive a tick. Each press is a job. A friend's waits its turn at the
// back; a turtle button's goes to the front, so it lands in the middle of whatever is being drawn.

import { shake, withCues } from './cues';
import { buttonOf } from './friends';
import { MAX_SEGMENTS } from './limits';
import { movesOf } from './moves';
import { pacedSignals, spotlightOn } from './spotlight';
import { createTimer } from './timer';
import { perform } from './turtle';

export const TICK_MS = 60;

export const isOutOfInk = ({ segments }, kind) =>
  kind === 'step' && segments.length >= MAX_SEGMENTS;

export function createRunner({ store, clock }) {
  const ticker = createTimer(clock);
  let jobs = [];
  let dueAt = 0;
  let signals = pacedSignals();

  function jobFor(command) {
    const moves = movesOf(command, store.getState().friends);
    return { button: buttonOf(command), moves, trail: null };
  }

  function nextPrimitive() {
    for (; jobs.length > 0; jobs.shift()) {
      const move = jobs[0].moves.next().value;
      if (move) {
        jobs[0].trail = move.trail;
        return move.kind;
      }
    }
    return null;
  }

  /** Performs the next primitive, if there is one, and says whether the run goes on. */
  function advance() {
    const state = store.getState();
    const kind = nextPrimitive();
    if (kind === null || isOutOfInk(state, kind)) {
      stop();
      if (kind !== null) store.setState({ cues: withCues(state.cues, shake('rake')) });
      return false;
    }
    const { turtle, segment } = perform(state.turtle, kind);
    if (segment) state.segments.push(segment);
    store.setState({
      turtle,
      stroke: segment,
      segmentCount: state.segments.length,
      busy: true,
      ...signals({ jobs, turtle, kind, cues: state.cues }),
    });
    return true;
  }

  // Ticks aim at a fixed beat, so late timers add up to no drift. After a stall the beat moves
  // on instead of catching up.
  function tick() {
    if (!advance()) return;
    dueAt = Math.max(dueAt + TICK_MS, clock.now() + TICK_MS / 2);
    ticker.set(dueAt - clock.now(), tick);
  }

  function keepTicking() {
    if (jobs.length === 0 || ticker.isSet()) return;
    dueAt = clock.now() + TICK_MS;
    ticker.set(TICK_MS, tick);
  }

  function stop() {
    jobs = [];
    signals = pacedSignals();
    ticker.cancel();
    store.setState(({ turtle }) => ({
      busy: false,
      stroke: null,
      spotlight: spotlightOn(jobs, turtle),
    }));
  }

  return {
    stop,
    resume: keepTicking,

    pause() {
      ticker.cancel();
      store.setState({ stroke: null });
    },

    run(command) {
      const wasIdle = jobs.length === 0;
      if (command.kind === 'call' && !wasIdle) {
        jobs.push(jobFor(command));
      } else {
        jobs.unshift(jobFor(command));
        advance();
      }
      keepTicking();
      // A press shows at once, but fast presses must not set the friends' lights flickering.
      store.setState(({ turtle, spotlight: { roles } }) => ({
        spotlight: { ...spotlightOn(jobs, turtle), ...(!wasIdle && { roles }) },
      }));
    },
  };
}
