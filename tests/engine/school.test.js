import { CERTIFICATE_MS } from '../../engine/school';
import { headingOf } from '../support/pictures';
import { playground } from '../support/playground';

test('a lesson is drawn as it is recorded, one command for each press', () => {
  const play = playground();
  play.teach('monkey', 'step, step, 12 right');
  expect(play.state.segments).toHaveLength(2);
  expect(play.state.friends.monkey).toEqual({
    id: 'monkey',
    state: 'trained',
    trainedAt: play.clock.date(),
    program: [
      { id: expect.any(String), kind: 'step', repeat: 1 },
      { id: expect.any(String), kind: 'step', repeat: 1 },
      { id: expect.any(String), kind: 'right', repeat: 12 },
    ],
  });
});

test('a graduate shows its certificate for a while', () => {
  const play = playground();
  play.teach('owl', 'step');
  expect(play.state.certificate).toBe(play.state.friends.owl);
  play.clock.advance(CERTIFICATE_MS);
  expect(play.state.certificate).toBeNull();
});

test('entering school empties the lesson, and an empty lesson earns no certificate', () => {
  const play = playground({ lessons: { monkey: 'step' } });
  play.teach('monkey', '');
  expect(play.state.friends.monkey).toMatchObject({
    state: 'untrained',
    program: [],
    trainedAt: null,
  });
  expect(play.state.certificate).toBeNull();
});

test('a second friend cannot enter, and nothing changes', () => {
  const play = playground({ lessons: { owl: 'step' } });
  play.hold('monkey');
  play.start('6 step');
  const { friends } = play.state;
  expect(play.hold('owl')).toEqual({ owl: 'shake' });
  expect(play.state.friends).toBe(friends);
  expect(play.finish()).toBe(6);
});

test('the pupil cannot be asked to draw', () => {
  const play = playground();
  play.hold('monkey');
  play.press('step');
  expect(play.tap('monkey')).toEqual({ monkey: 'shake' });
  expect(play.state.segments).toHaveLength(1);
  expect(play.lessonOf('monkey')).toBe('step');
});

test('calls are by reference, and a call to an emptied friend is skipped', () => {
  const play = playground({ lessons: { monkey: 'step' } });
  play.teach('elephant', '2 monkey, step');
  play.teach('monkey', 'right, step');
  play.press('rake, elephant');
  expect(play.state.segments.map(headingOf)).toEqual([30, 60, 60]);

  play.teach('monkey', '');
  play.press('rake');
  play.start('elephant');
  expect(play.finish()).toBe(1);
});

test('entering school stops the run and keeps the picture; leaving lets it finish', () => {
  const play = playground();
  play.start('12 step');
  play.ticks(2);
  play.hold('monkey');
  play.ticks(20);
  expect(play.state.segments).toHaveLength(3);
  play.start('6 step');
  play.hold('monkey');
  play.finish();
  expect(play.state.segments).toHaveLength(9);
});

test('a lesson keeps presses in order, though a live one lands mid-figure', () => {
  const play = playground({ lessons: { monkey: '2 step' } });
  play.hold('owl');
  play.tap('monkey');
  play.tap('right');
  play.finish();
  expect(play.state.segments.map(headingOf)).toEqual([0, 30]);
  expect(play.lessonOf('owl')).toBe('monkey, right');
});

test('an untrained friend draws and records nothing, keeps the dice and hints', () => {
  const play = playground();
  play.hold('monkey');
  expect(play.start('4 owl')).toEqual({ owl: 'hint' });
  expect(play.state).toMatchObject({ busy: false, turtle: { diceCount: 4 } });
  expect(play.lessonOf('monkey')).toBe('');
});

test.each([
  ['direct', { elephant: 'monkey' }],
  ['indirect', { elephant: 'step, owl', owl: 'mouse', mouse: '2 monkey' }],
])('a %s cycle shakes the tapped friend and points to the pupil', (_, lessons) => {
  const play = playground({ lessons });
  play.hold('monkey');
  expect(play.start('3 elephant')).toEqual({ elephant: 'shake', monkey: 'beckon' });
  expect(play.lessonOf('monkey')).toBe('');
  expect(play.state).toMatchObject({ busy: false, turtle: { diceCount: 3 } });
});

test('a lesson holds 2,000 commands, and then the pupil shakes', () => {
  const play = playground({ lessons: { owl: 'step' } });
  play.hold('monkey');
  for (let press = 0; press < 2000; press++) play.tap('left');
  expect(play.tap('step')).toEqual({ monkey: 'shake' });
  expect(play.tap('owl')).toEqual({ monkey: 'shake' });
  expect(play.state.friends.monkey.program).toHaveLength(2000);
  expect(play.state.segments).toEqual([]);
});
