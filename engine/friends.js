// The five friends: their records, and what can be asked of a set of them.

export const FRIEND_IDS = ['monkey', 'elephant', 'owl', 'hamster', 'mouse'];

export const isFriend = (button) => FRIEND_IDS.includes(button);

/** An object with one entry for each friend. */
export function perFriend(valueFor) {
  return Object.fromEntries(FRIEND_IDS.map((id) => [id, valueFor(id)]));
}

/** A friend out of school: trained if it knows anything. */
export function friendKnowing(id, program, trainedAt) {
  return program.length > 0
    ? { id, program, state: 'trained', trainedAt }
    : { id, program, state: 'untrained', trainedAt: null };
}

export const UNTRAINED_FRIENDS = perFriend((id) => friendKnowing(id, [], null));

/** A friend in school with the lesson so far. What it knew before stays with it as `oldLesson`. */
export function inSchool(friend, program) {
  const known = friend.program.length > 0 && {
    program: friend.program,
    trainedAt: friend.trainedAt,
  };
  const oldLesson = friend.oldLesson ?? known;
  return {
    ...UNTRAINED_FRIENDS[friend.id],
    program,
    state: 'inSchool',
    ...(oldLesson && { oldLesson }),
  };
}

/** A pupil as it was before it went to school. */
export const beforeSchool = ({ id, oldLesson }) =>
  oldLesson ? friendKnowing(id, oldLesson.program, oldLesson.trainedAt) : UNTRAINED_FRIENDS[id];

/** A pupil without its last press or, if it has none, as it was before school. */
export const onePressBack = (pupil) =>
  pupil.program.length > 0
    ? { ...pupil, program: pupil.program.slice(0, -1) }
    : beforeSchool(pupil);

/** The id of the friend in school, or null. */
export function pupilOf(friends) {
  return FRIEND_IDS.find((id) => friends[id].state === 'inSchool') ?? null;
}

/** The button whose press a command records. */
export const buttonOf = (command) => (command.kind === 'call' ? command.friend : command.kind);

export const isSamePress = (a, b) => buttonOf(a) === buttonOf(b) && a.repeat === b.repeat;

/** The ids of `caller` and of every friend that it leads to, directly or through others. */
export function friendsReachedBy(friends, caller) {
  const reached = new Set([caller]);
  for (const id of reached) {
    for (const command of friends[id].program) {
      if (command.kind === 'call') reached.add(command.friend);
    }
  }
  return [...reached];
}

/** Whether some lesson of `friends` would be gone if `successors` took their places. */
export function losesLesson(friends, successors) {
  return FRIEND_IDS.some((id) => {
    const [lesson, next] = [friends[id].program, successors[id].program];
    const isKept =
      lesson.length === next.length && lesson.every((c, at) => isSamePress(c, next[at]));
    return lesson.length > 0 && !isKept;
  });
}

/** `stored` friends fill the places of untrained ones. A present pupil stays the only pupil. */
export function mergeFriends(friends, stored, date) {
  const merged = perFriend((id) => (friends[id].state === 'untrained' ? stored[id] : friends[id]));
  const pupil = pupilOf(friends) ?? pupilOf(merged);
  const isSecondPupil = (id) => merged[id].state === 'inSchool' && id !== pupil;
  return perFriend((id) =>
    isSecondPupil(id) ? friendKnowing(id, merged[id].program, date) : merged[id],
  );
}
