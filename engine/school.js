// School: one friend at a time records the presses made, and leaves with a certificate.

import { BECKON, shake } from './cues';
import { friendKnowing, pupilOf, reaches, UNTRAINED_FRIENDS, perFriend } from './friends';
import { MAX_LESSON_COMMANDS } from './limits';
import { createTimer } from './timer';

export const CERTIFICATE_MS = 2400;

export function createSchool({ store, clock, newId, runner }) {
  const ceremony = createTimer(clock);

  function update(friend) {
    store.setState(({ friends }) => ({ friends: { ...friends, [friend.id]: friend } }));
  }

  function putCertificateAway() {
    ceremony.cancel();
    store.setState({ certificate: null });
  }

  function enter(id) {
    runner.stop();
    putCertificateAway();
    update({ id, program: [], state: 'inSchool', trainedAt: null });
  }

  function leave({ id, program }) {
    const friend = friendKnowing(id, program, clock.date());
    update(friend);
    if (friend.state !== 'trained') return;
    store.setState({ certificate: friend });
    ceremony.set(CERTIFICATE_MS, putCertificateAway);
  }

  return {
    /** A long press on a friend. */
    toggle(id) {
      const { friends } = store.getState();
      const pupil = pupilOf(friends);
      if (pupil === null) return enter(id);
      return pupil === id ? leave(friends[id]) : shake(id);
    },

    /** Adds a press to the lesson in progress, if there is one, or refuses it. */
    record(command) {
      const { friends } = store.getState();
      const pupil = friends[pupilOf(friends)];
      if (!pupil) return;
      if (command.friend === pupil.id) return shake(pupil.id);
      if (command.kind === 'call' && reaches(friends, command.friend, pupil.id)) {
        return { ...shake(command.friend), [pupil.id]: BECKON };
      }
      if (pupil.program.length >= MAX_LESSON_COMMANDS) return shake(pupil.id);
      update({ ...pupil, program: [...pupil.program, { id: newId(), ...command }] });
    },

    /** Replaces all five friends with what an album page's certificates say. */
    restore({ certificates, createdAt }) {
      putCertificateAway();
      store.setState({
        friends: perFriend((id) => friendKnowing(id, certificates[id], createdAt)),
      });
    },

    /**
     * Takes in stored friends. After a failed read they arrive late: a friend taught meanwhile
     * then keeps its new lesson, and school keeps its present pupil.
     */
    receive(stored) {
      const { friends } = store.getState();
      const merged = perFriend((id) =>
        friends[id] === UNTRAINED_FRIENDS[id] ? stored[id] : friends[id],
      );
      const pupil = pupilOf(friends) ?? pupilOf(merged);
      const isSecondPupil = (id) => merged[id].state === 'inSchool' && id !== pupil;
      store.setState({
        friends: perFriend((id) =>
          isSecondPupil(id) ? friendKnowing(id, merged[id].program, clock.date()) : merged[id],
        ),
      });
    },
  };
}
