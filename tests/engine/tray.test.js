import { friendInTray } from '../../engine/school';
import { pagesOf } from '../support/pictures';
import { playground } from '../support/playground';
import { textOf } from '../support/programs';

const withLessons = () =>
  playground({
    lessons: { monkey: '12 step', owl: '12 left, 2 monkey, right' },
    pages: pagesOf(1),
  });

function shown({ state }) {
  const friend = friendInTray(state);
  const mark = state.spotlight.marks[friend];
  return [friend, mark && textOf([mark.command])].filter(Boolean).join(': ');
}

test('a tapped friend’s commands are marked in turn, and its lesson stays', () => {
  const play = withLessons();
  expect(shown(play)).toBe('');
  play.tap('owl');
  expect([0, 20].map((ticks) => (play.ticks(ticks), shown(play)))).toEqual([
    'owl: 12 left',
    'owl: 2 monkey',
  ]);
  play.press('36 color, rake, mouse');
  play.clock.advance(60_000);
  expect(shown(play)).toBe('owl');
});

test('the friend last tapped shows at once, and is marked whenever it works', () => {
  const play = withLessons();
  ['owl', 'monkey'].forEach(play.start);
  expect([0, 20].map((ticks) => (play.ticks(ticks), shown(play)))).toEqual([
    'monkey',
    'monkey: 12 step',
  ]);
});

test('a pupil’s lesson shows while it calls on others, and stays once it is learned', () => {
  const play = withLessons();
  play.hold('mouse');
  const acts = [
    () => play.tap('step'),
    () => (play.finish(), play.start('3 monkey')),
    () => play.hold('mouse'),
    play.finish,
  ];
  expect(acts.map((act) => (act(), shown(play)))).toEqual([
    'mouse',
    'mouse: 3 monkey',
    'mouse: 3 monkey',
    'mouse',
  ]);
});

test.each([
  ['an empty lesson', (play) => play.teach('owl', '')],
  ['a page', (play) => play.restorePage('p1')],
])('a lesson that %s has replaced is gone, until that is taken back', (_, replace) => {
  const play = withLessons();
  play.press('owl');
  replace(play);
  expect(shown(play)).toBe('');
  play.tap('undo');
  expect(shown(play)).toBe('owl');
});
