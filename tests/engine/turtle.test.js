import { DICE_COUNTS } from '../../engine/dice';
import { FRIEND_IDS } from '../../engine/friends';
import { isTurtleLost } from '../../engine/viewport';
import { headingOf, lengthOf } from '../support/pictures';
import { playground } from '../support/playground';

describe('the turtle', () => {
  test('starts at the centre, heading up, with colour 0, big steps and dice 1', () => {
    const { state } = playground();
    expect(state.turtle).toEqual({
      x: 0,
      y: 0,
      headingDeg: 0,
      colorIndex: 0,
      stepSize: 'big',
      diceCount: 1,
    });
    expect(state).toMatchObject({ segments: [], busy: false, flashing: false });
    expect(FRIEND_IDS.map((id) => state.friends[id].state)).toEqual(Array(5).fill('untrained'));
  });

  test('walks 40 units up the screen, and Rotate Right is clockwise', () => {
    const play = playground();
    play.press('step, 3 right, size, step');
    expect(play.state.segments).toEqual([
      { x1: 0, y1: 0, x2: 0, y2: -40, colorIndex: 0 },
      { x1: 0, y1: -40, x2: 10, y2: -40, colorIndex: 0 },
    ]);
  });

  test('has twelve headings, and its positions are not rounded', () => {
    const play = playground();
    for (let turn = 0; turn < 12; turn++) play.press('left, step');
    expect(play.state.segments.map(headingOf)).toEqual([
      330, 300, 270, 240, 210, 180, 150, 120, 90, 60, 30, 0,
    ]);
    expect(play.state.segments.map(lengthOf)).toEqual(Array(12).fill(40));
    expect(play.state.segments[0].y2).toBeCloseTo(-40 * Math.cos(Math.PI / 6), 12);
  });

  test('cycles through eight colours', () => {
    const play = playground();
    for (let turn = 0; turn < 9; turn++) play.press('step, color');
    expect(play.state.segments.map((line) => line.colorIndex)).toEqual([0, 1, 2, 3, 4, 5, 6, 7, 0]);
  });

  test('may leave the canvas, and Center brings it back heading up without drawing', () => {
    const play = playground();
    play.press('right, 12 step');
    expect(isTurtleLost(play.state)).toBe(true);
    play.press('center');
    expect(play.state.turtle).toMatchObject({ x: 0, y: 0, headingDeg: 0 });
    expect(play.state.segments).toHaveLength(12);
    expect(isTurtleLost(play.state)).toBe(false);
  });
});

describe('the canvas', () => {
  test('can be resized while the picture, run, school and dice carry on', () => {
    const play = playground();
    play.hold('owl');
    play.start('6 step');
    play.setDice(4);
    play.setCanvasSize({ width: 300, height: 900 });
    play.finish();
    expect(play.state.segments).toHaveLength(6);
    expect(play.state.friends.owl.state).toBe('inSchool');
    expect(play.state.turtle.diceCount).toBe(4);
  });
});

describe('Rake', () => {
  test('stops the run, clears, centres and resets the dice, but keeps colour and size', () => {
    const play = playground();
    play.press('color, size, right');
    play.start('36 step');
    play.setDice(5);
    play.tap('rake');
    play.ticks(40);
    expect(play.state.segments).toEqual([]);
    expect(play.state.turtle).toEqual({
      x: 0,
      y: 0,
      headingDeg: 0,
      colorIndex: 1,
      stepSize: 'small',
      diceCount: 1,
    });
  });

  test('is never recorded, and leaves a lesson as it is', () => {
    const play = playground();
    play.teach('monkey', 'step, rake, left');
    expect(play.lessonOf('monkey')).toBe('step, left');
  });

  test('shakes and clears nothing when held outside album view', () => {
    const play = playground();
    play.press('step');
    expect(play.hold('rake')).toEqual({ rake: 'shake' });
    expect(play.state.segments).toHaveLength(1);
  });
});

describe('the dice', () => {
  test('goes through eleven counts and wraps', () => {
    const play = playground();
    const faces = DICE_COUNTS.map(() => (play.tap('dice'), play.state.turtle.diceCount));
    expect(faces).toEqual([2, 3, 4, 5, 6, 12, 18, 24, 30, 36, 1]);
  });

  test.each(['step', 'left', 'right', 'color', 'size', 'center'])(
    'makes %s twelve primitives, and returns to 1 at once',
    (button) => {
      const play = playground();
      play.start(`12 ${button}`);
      expect(play.state.turtle.diceCount).toBe(1);
      expect(play.finish()).toBe(12);
    },
  );

  test('keeps its face through a refusal, Album, and entering or leaving school', () => {
    const play = playground();
    play.press('step');
    play.setDice(6);
    play.hold('monkey');
    play.tap('monkey');
    play.tap('owl');
    play.savePage();
    play.hold('monkey');
    play.hold('album');
    play.tap('album');
    expect(play.state.turtle.diceCount).toBe(6);
    expect(play.state.pages).toHaveLength(1);
  });
});
