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

/** The id of the friend in school, or null. */
export function pupilOf(friends) {
  return FRIEND_IDS.find((id) => friends[id].state === 'inSchool') ?? null;
}

/** The button whose press a command records. */
export const buttonOf = (command) => (command.kind === 'call' ? command.friend : command.kind);

/** Whether running `caller` leads to `callee`, directly or through other friends. */
export function reaches(friends, caller, callee) {
  const reached = new Set([caller]);
  for (const id of reached) {
    for (const command of friends[id].program) {
      if (command.kind === 'call') reached.add(command.friend);
    }
  }
  return reached.has(callee);
}
