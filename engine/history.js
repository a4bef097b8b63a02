// The child's acts, and taking them back. An act is { kind, button, before, unfinished }: a 'press',
// 'rake', 'page' or 'school', the work as it stood, and the jobs to complete on going back there.
//
// An act copies no picture and no lesson. Lessons never change, and a picture only grows, so its
// array and its length at the time are enough.

import { buttonOf, FRIEND_IDS, isSameFriend, onePressBack, pupilOf } from './friends';
import { MAX_ACTS, MAX_HISTORY_WEIGHT } from './limits';
import { isSameSegment, isSameTurtle } from './turtle';

/** What the chip would take back. With no history, a pupil's lesson still tells what came last. */
export function lastActOf({ history, friends }) {
  const pupil = friends[pupilOf(friends)];
  if (history.length > 0 || !pupil) return history.at(-1);
  const command = pupil.program.at(-1);
  return { kind: command ? 'press' : 'school', button: command ? buttonOf(command) : pupil.id };
}

function workOf({ pictureId, segments, segmentCount, inkBox, turtle, friends }) {
  return { pictureId, segments, segmentCount, inkBox, turtle, friends };
}

function isSameInk(a, b) {
  if (a.segmentCount !== b.segmentCount) return false;
  return (
    a.segments === b.segments || a.segments.every((one, at) => isSameSegment(one, b.segments[at]))
  );
}

const isSameWork = (a, b) =>
  isSameTurtle(a.turtle, b.turtle) &&
  FRIEND_IDS.every((id) => isSameFriend(a.friends[id], b.friends[id])) &&
  isSameInk(a, b);

/** The newest acts. Each weighs its unfinished jobs, and the segments of a picture it put away. */
function withinLimits(history, { segments }) {
  let weight = 0;
  const lastTooOld = history.findLastIndex(({ before, unfinished }, at) => {
    const isPutAway = before.segments !== (history[at + 1]?.before.segments ?? segments);
    weight += unfinished.length + (isPutAway ? before.segmentCount : 0);
    return weight > MAX_HISTORY_WEIGHT || history.length - at > MAX_ACTS;
  });
  return history.slice(lastTooOld + 1);
}

export function createHistory({ store, runner }) {
  function hasChangedNothing({ before, unfinished }) {
    if (!isSameWork(before, store.getState())) return false;
    const jobs = runner.unfinished();
    return jobs.length === unfinished.length && jobs.every((job, at) => job === unfinished[at]);
  }

  /** What changes nothing is no act. Of twelve turns, that is known only when the run ends. */
  function setHistory(acts) {
    const history = acts.slice(0, acts.findLastIndex((act) => !hasChangedNothing(act)) + 1);
    store.setState({ history: withinLimits(history, store.getState()) });
  }

  runner.onRunEnd(() => {
    const { history } = store.getState();
    if (history.length > 0 && hasChangedNothing(history.at(-1))) setHistory(history);
  });

  /** Stands in for an act that was forgotten. Only the lesson goes back, not its ink. */
  function actInLesson(state) {
    const id = pupilOf(state.friends);
    const friends = { ...state.friends, [id]: onePressBack(state.friends[id]) };
    return { before: workOf({ ...state, friends }), unfinished: [] };
  }

  return {
    /** Makes a `change`, as an act that can be taken back. */
    record({ kind, button }, change) {
      const state = store.getState();
      // A run that is cut short comes back as it stood, unless it is a lesson being drawn.
      const unfinished = kind === 'press' || pupilOf(state.friends) ? runner.unfinished() : [];
      const act = { kind, button, before: workOf(state), unfinished };
      const joinsLast = kind === 'page' && state.history.at(-1)?.kind === 'page';
      change();
      setHistory(joinsLast ? state.history : [...state.history, act]);
    },

    /**
     * A pupil has left school having learned nothing. Going in and out become one act, which leads
     * back to `friend`. A Rake between them stays an act, but no longer leads back into school.
     */
    recordEmptyLesson(friend) {
      const state = store.getState();
      const friends = { ...state.friends, [friend.id]: friend };
      const entered = state.history.findLastIndex(({ kind }) => kind === 'school');
      const others = state.history
        .map((act, at) => (at > entered ? { ...act, before: { ...act.before, friends } } : act))
        .filter((_, at) => at !== entered);
      const before = workOf({ ...state, friends });
      setHistory([...others, { kind: 'school', button: friend.id, before, unfinished: [] }]);
    },

    takeBack() {
      const state = store.getState();
      if (!lastActOf(state)) return;
      const { before, unfinished } = state.history.at(-1) ?? actInLesson(state);
      before.segments.length = before.segmentCount;
      runner.stop({
        ...before,
        turtle: { ...before.turtle, diceCount: 1 },
        raked: null,
        takeBackCount: state.takeBackCount + 1,
      });
      runner.finish(unfinished);
      setHistory(state.history.slice(0, -1));
    },

    clear: () => store.setState({ history: [] }),
  };
}
