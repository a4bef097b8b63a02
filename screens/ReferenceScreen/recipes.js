// Three things to try. A line either teaches a friend some presses or, with no `teach`, just
// presses them.

const press = (kind, repeat = 1) => ({ kind, repeat });
const call = (friend, repeat = 1) => ({ kind: 'call', friend, repeat });

export const RECIPES = [
  {
    title: 'A square',
    note: 'Owl learns one side and one corner. Monkey repeats Owl four times.',
    lines: [
      { teach: 'owl', presses: [press('step', 2), press('right', 3)] },
      { teach: 'monkey', presses: [call('owl', 4)] },
      { presses: [call('monkey')] },
    ],
  },
  {
    title: 'A flower',
    note: 'Make the square first. Elephant draws it and turns a little; twelve of those go all the way round.',
    lines: [
      { teach: 'elephant', presses: [call('monkey'), press('right')] },
      { presses: [call('elephant', 12)] },
    ],
  },
  {
    title: 'A rainbow wheel',
    note: 'Mouse learns one side and one corner of a triangle. Hamster draws the triangle, then turns a little and changes color.',
    lines: [
      { teach: 'mouse', presses: [press('step', 4), press('right', 4)] },
      { teach: 'hamster', presses: [call('mouse', 3), press('right'), press('color')] },
      { presses: [call('hamster', 12)] },
    ],
  },
];
