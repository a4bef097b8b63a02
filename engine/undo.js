// Taking back. Before an act that could cost a child some work, the toy makes an offer: a note of
// how things stood. The undo chip puts the newest one back.
//
// An offer copies no picture and no lesson. Lessons never change, and a picture only grows, so its
// array and its length at the time are enough.

import { buttonOf, onePressBack, pupilOf } from './friends';
import { MAX_OFFERED_SEGMENTS, MAX_OFFERS } from './limits';
import { createTimer } from './timer';

export const OFFERS_END_MS = 5000;

const discardsPicture = ({ act }) => act === 'rake' || act === 'page';
const lastSchoolIn = (offers) => offers.findLastIndex(({ act }) => act === 'school');

/** Past a limit the oldest offers go, but never the way back to the last pupil's old lesson. */
function withinLimits(offers) {
  const segmentCount = offers
    .filter(discardsPicture)
    .reduce((sum, { before }) => sum + before.segmentCount, 0);
  if (offers.length <= MAX_OFFERS && segmentCount <= MAX_OFFERED_SEGMENTS) return offers;
  const oldest = lastSchoolIn(offers) === 0 ? 1 : 0;
  return withinLimits(offers.filter((_, at) => at !== oldest));
}

/** The newest offer. With none left, a pupil's lesson still tells what was pressed last. */
export function lastOfferOf({ offers, friends }) {
  const pupil = friends[pupilOf(friends)];
  if (offers.length > 0 || !pupil) return offers.at(-1);
  const command = pupil.program.at(-1);
  return command
    ? { act: 'press', button: buttonOf(command) }
    : { act: 'school', button: pupil.id };
}

export function createUndo({ store, clock, runner }) {
  const countdown = createTimer(clock);
  let endsAt = 0;

  /** Any change to the offers makes the chip wait again. */
  function setOffers(offers) {
    countdown.cancel();
    store.setState({ offers, offersMsLeft: null });
  }

  function countDown(msLeft) {
    endsAt = clock.now() + msLeft;
    countdown.set(msLeft, () => setOffers([]));
    store.setState({ offersMsLeft: msLeft });
  }

  return {
    /** `act` is 'rake', 'page', 'load', 'school' or 'press'. The last two name their `button`. */
    offer(act, button) {
      const { offers, pictureId, segments, segmentCount, frame, turtle, friends } =
        store.getState();
      const before = { pictureId, segments, segmentCount, frame, turtle, friends };
      // In school, the picture that comes back must show all of the lesson that comes back.
      const unfinished = pupilOf(friends) ? runner.unfinished() : [];
      setOffers(withinLimits([...offers, { act, button, before, unfinished }]));
    },

    takeBack() {
      const { offers, friends, segments, segmentCount, turtle, takeBackCount } = store.getState();
      const pupil = pupilOf(friends);
      if (offers.length === 0 && !pupil) return;
      const { before, unfinished } = offers.at(-1) ?? {
        before: {
          segments,
          segmentCount,
          turtle,
          friends: { ...friends, [pupil]: onePressBack(friends[pupil]) },
        },
        unfinished: [],
      };
      before.segments.length = before.segmentCount;
      runner.stop({
        ...before,
        turtle: { ...before.turtle, diceCount: 1 },
        raked: null,
        takeBackCount: takeBackCount + 1,
      });
      runner.finish(unfinished);
      setOffers(offers.slice(0, -1));
    },

    endOffers: () => setOffers([]),

    /** A pupil has left having learned nothing. Its way in stays on offer if anything was lost. */
    leaveSchoolEmpty() {
      const { offers, segmentCount } = store.getState();
      const at = lastSchoolIn(offers);
      if (at < 0) return;
      const { button, before } = offers[at];
      const isLoss =
        before.friends[button].state === 'trained' || before.segmentCount > segmentCount;
      setOffers(offers.slice(0, isLoss ? at + 1 : at));
    },

    /** The child has drawn on. Outside school, that starts the offers' last seconds. */
    startCountdown() {
      const { offers, friends } = store.getState();
      if (offers.length > 0 && !pupilOf(friends) && !countdown.isSet()) countDown(OFFERS_END_MS);
    },

    pause() {
      if (!countdown.isSet()) return;
      countdown.cancel();
      store.setState({ offersMsLeft: endsAt - clock.now() });
    },

    resume() {
      const { offersMsLeft } = store.getState();
      if (offersMsLeft !== null && !countdown.isSet()) countDown(offersMsLeft);
    },
  };
}
