// The replay strip: whose lesson it shows, and which command is marked.

import { pupilOf } from './friends';
import { commandAt, trailOf } from './jobs';
import { createTimer } from './timer';

const REPLAY_STAYS_MS = 3000;

// At most three changes a second.
const BETWEEN_CHANGES_MS = 340;

export function createReplay({ store, clock }) {
  const pause = createTimer(clock);
  const stay = createTimer(clock);
  let latest = null; // { friend, command }, with no command once the friend has finished

  function publish() {
    const shown = store.getState().replay;
    if (pause.isSet() || (shown?.friend === latest.friend && shown.command === latest.command))
      return;
    store.setState({ replay: latest });
    pause.set(BETWEEN_CHANGES_MS, publish);
  }

  function hide() {
    latest = null;
    pause.cancel();
    stay.cancel();
    store.setState({ replay: null });
  }

  return {
    hide,

    /** Follows the tapped friend that is at work among `jobs`. School has its own strip. */
    follow(jobs) {
      const job = jobs.find(({ command, place }) => command.kind === 'call' && place);
      if (job && !pupilOf(store.getState().friends)) {
        latest = { friend: job.command.friend, command: commandAt(trailOf(job.place)[1]) };
        stay.cancel();
        publish();
      } else if (latest?.command) {
        latest = { friend: latest.friend, command: null };
        stay.set(REPLAY_STAYS_MS, hide);
        publish();
      }
    },
  };
}
