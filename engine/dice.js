// The dice: how many times the next press is done.

export const DICE_COUNTS = [1, 2, 3, 4, 5, 6, 12, 18, 24, 30, 36];

export function nextDiceCount(count) {
  return DICE_COUNTS[(DICE_COUNTS.indexOf(count) + 1) % DICE_COUNTS.length];
}
