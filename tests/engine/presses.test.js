import { playground } from '../support/playground';

test('turtle buttons and the dice act on touch-down, once for each finger', () => {
  const play = playground();
  play.down('step');
  play.down('step');
  play.down('dice');
  expect(play.state).toMatchObject({ segmentCount: 2, turtle: { diceCount: 2 } });
  play.clock.advance(5000);
  play.up('step');
  play.up('dice');
  expect(play.state).toMatchObject({ segmentCount: 2, turtle: { diceCount: 2 } });
});

test.each([
  [0, 'trained', 1],
  [699, 'trained', 1],
  [700, 'inSchool', 0],
  [5000, 'inSchool', 0],
])('a press of %i ms is a tap or a hold, never both or neither', (ms, state, drawn) => {
  const play = playground({ lessons: { monkey: 'step' } });
  play.touch('monkey', ms);
  expect(play.state.friends.monkey.state).toBe(state);
  expect(play.state.segmentCount).toBe(drawn);
  expect(play.state.cues.monkey).toBeUndefined();
});

test('of two friends held together, one enters school and the other shakes', () => {
  const play = playground();
  play.down('monkey');
  play.down('owl');
  play.clock.advance(700);
  expect(play.state.friends).toMatchObject({
    monkey: { state: 'inSchool' },
    owl: { state: 'untrained' },
  });
  expect(play.state.cues).toEqual({ owl: { kind: 'shake' } });
});

test('a cancelled press does nothing', () => {
  const play = playground({ lessons: { monkey: 'step' } });
  play.down('monkey');
  play.cancel('monkey');
  play.clock.advance(1000);
  play.up('monkey');
  expect(play.state).toMatchObject({ segmentCount: 0, friends: { monkey: { state: 'trained' } } });
});

test('a tap whose release is held up by a stall does not erase the lesson', () => {
  const play = playground({ lessons: { monkey: 'step' } });
  play.down('monkey');
  play.clock.stall(1500);
  play.clock.advance(0);
  play.up('monkey');
  expect(play.state).toMatchObject({ segmentCount: 1, friends: { monkey: { state: 'trained' } } });
});

test('a hold still ripens after a stall', () => {
  const play = playground();
  play.down('monkey');
  play.clock.stall(1500);
  play.clock.advance(100);
  expect(play.state.friends.monkey.state).toBe('inSchool');
});

test('the reference opens only after three seconds, and takes no other press', () => {
  const play = playground();
  play.touch('info', 2999);
  expect(play.state).toMatchObject({ view: 'drawing', cues: { info: { kind: 'hint' } } });
  play.touch('info', 3000);
  play.touch('step', 0);
  play.touch('owl', 700);
  expect(play.state).toMatchObject({
    view: 'reference',
    segmentCount: 0,
    friends: { owl: { state: 'untrained' } },
  });
  play.touch('back', 0);
  expect(play.state.view).toBe('drawing');
});
