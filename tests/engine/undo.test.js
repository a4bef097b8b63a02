import { MAX_LESSON_COMMANDS, MAX_OFFERS, MAX_SEGMENTS } from '../../engine/limits';
import { pageOf, pagesOf, scribble } from '../support/pictures';
import { playground } from '../support/playground';
import { SQUARE } from '../support/programs';

const workOf = ({ state: { segments, segmentCount, turtle, frame, friends } }) => ({
  segments: [...segments],
  segmentCount,
  turtle,
  frame,
  friends,
});
const actsOn = (play) => play.state.offers.map(({ act }) => act);

function withWork() {
  const play = playground({ lessons: { monkey: SQUARE, owl: '2 monkey' }, pages: pagesOf(3) });
  play.setCanvasSize({ width: 960, height: 480 });
  play.press('color, size, size, 3 right, 12 step, monkey');
  return play;
}

test.each([
  ['a hold that was meant as a tap', (play) => play.touch('monkey', 800)],
  ['Rake', (play) => play.tap('rake')],
  ['Rake in the album', (play) => (play.hold('album'), play.tap('rake'))],
  ['a page tap', (play) => play.restorePage('p1')],
  ['school left with an empty lesson', (play) => play.teach('monkey', '')],
  ['school left empty after Rake', (play) => play.teach('mouse', 'rake')],
])('one tap takes back %s, with the dice at 1 and the pages untouched', (_, slip) => {
  const play = withWork();
  const [work, { pages }] = [workOf(play), play.state];
  play.setDice(4);
  slip(play);
  expect(workOf(play)).not.toMatchObject({ segments: work.segments, friends: work.friends });
  play.tap('undo');
  expect(workOf(play)).toEqual(work);
  expect(play.state).toMatchObject({ offers: [], pages, raked: null });
});

test('taking back stops the run, and does not bring back one that was stopped', () => {
  const play = withWork();
  play.start('36 left');
  const work = workOf(play);
  play.tap('rake');
  play.start('36 step');
  play.tap('undo');
  play.ticks(50);
  expect(workOf(play)).toEqual(work);
});

test('with no offer, the chip does nothing', () => {
  const play = withWork();
  const work = workOf(play);
  play.tap('undo');
  expect(workOf(play)).toEqual(work);
});

test.each([
  [1999, 16],
  [2000, 0],
])(
  'a touch of %i ms on the chip leaves %i lines: a resting palm takes nothing back',
  (ms, count) => {
    const play = withWork();
    play.tap('rake');
    play.touch('undo', ms);
    expect(play.state.segmentCount).toBe(count);
    expect(play.state.cues.undo).toEqual(count > 0 ? undefined : { kind: 'shake' });
  },
);

test('Rake sweeps the picture away for half a second, and holds up no press', () => {
  const play = withWork();
  const { segments, pictureId } = play.state;
  play.tap('rake');
  play.tap('rake');
  play.tap('step');
  expect(play.state).toMatchObject({
    segmentCount: 1,
    raked: { segments, segmentCount: 16, pictureId },
  });
  expect(play.state.pictureId).not.toBe(pictureId);
  play.clock.advance(500);
  expect(play.state.raked).toBeNull();
});

describe('in school', () => {
  test('the chip leads back press by press, each with its line, to the old lesson', () => {
    const play = withWork();
    const stages = [workOf(play)];
    play.hold('owl');
    for (const press of ['step', '3 left', 'monkey', 'rake', '2 step']) {
      stages.push(workOf(play));
      play.press(press);
    }
    play.clock.advance(60_000);
    while (stages.length > 0) {
      play.tap('undo');
      expect(workOf(play)).toEqual(stages.pop());
    }
  });

  test('taking back a friend that was still waiting completes the one before it', () => {
    const play = playground({ lessons: { monkey: SQUARE } });
    play.hold('owl');
    ['monkey', 'monkey', 'undo'].forEach(play.start);
    expect(play.state).toMatchObject({ busy: false, segmentCount: 4 });
    expect(play.lessonOf('owl')).toBe('monkey');
  });

  test('a lesson learned ends all offers, so the chip cannot unteach it', () => {
    const play = withWork();
    play.tap('rake');
    play.teach('monkey', 'left');
    expect(play.state.offers).toEqual([]);
  });

  test('a friend that had nothing to lose leaves no offer, and keeps those there were', () => {
    const play = withWork();
    play.teach('mouse', '');
    expect(actsOn(play)).toEqual([]);
    play.tap('rake');
    play.teach('mouse', '');
    expect(actsOn(play)).toEqual(['rake']);
  });

  test('a pupil from an earlier launch can leave with nothing to offer', () => {
    const play = playground();
    play.receiveFriends([{ ...play.state.friends.owl, state: 'inSchool' }]);
    play.hold('owl');
    expect(play.state).toMatchObject({ offers: [], friends: { owl: { state: 'untrained' } } });
  });
});

describe('an act that discards nothing makes no offer, and keeps those there are', () => {
  test('Rake on empty paper', () => {
    const play = withWork();
    play.tap('rake');
    play.tap('rake');
    expect(actsOn(play)).toEqual(['rake']);
  });

  test('a page tap straight after another', () => {
    const play = withWork();
    play.restorePage('p1');
    play.restorePage('p2');
    expect(actsOn(play)).toEqual(['page']);
  });

  test.each([
    ['no lesson', '', []],
    ['the page’s own lesson', 'step, 2 left', []],
    ['a shorter lesson', 'step', ['page']],
    ['a lesson with another press', 'step, 2 right', ['page']],
    ['a lesson with another dice', 'step, 3 left', ['page']],
  ])('a page tap on empty paper, over %s, offers %j', (_, owl, acts) => {
    const pages = [pageOf('p', scribble(1), { lessons: { owl: 'step, 2 left' } })];
    const play = playground({ lessons: { owl }, pages });
    play.restorePage('p');
    expect(actsOn(play)).toEqual(acts);
  });

  test.each([
    ['drawn on', (play) => play.press('step')],
    ['raked and drawn again', (play) => play.press('rake, step')],
    ['taught', (play) => play.teach('owl', 'left')],
    [
      'deleted',
      (play) => (
        play.hold('album'),
        play.showPage('p1'),
        play.hold('rake'),
        play.clock.advance(2600),
        play.tap('album')
      ),
    ],
  ])('but a page that has been %s since is work', (_, change) => {
    const play = playground({ pages: pagesOf(2) });
    play.restorePage('p1');
    change(play);
    play.restorePage('p2');
    expect(actsOn(play).at(-1)).toBe('page');
  });
});

describe('outside school', () => {
  function withOffer() {
    const play = withWork();
    play.tap('rake');
    return play;
  }

  test('the chip waits, with no timer, through presses that draw nothing', () => {
    const play = withOffer();
    ['dice', 'mouse', 'album', 'info'].forEach((button) => play.tap(button));
    play.hold('album');
    play.tap('album');
    play.clock.advance(500);
    expect([actsOn(play), play.state.offersMsLeft, play.clock.alarmCount()]).toEqual([
      ['rake'],
      null,
      0,
    ]);
  });

  test.each(['left', 'monkey'])(
    '%s starts its last 5 seconds, which later presses do not renew',
    (button) => {
      const play = withOffer();
      play.tap(button);
      play.clock.advance(4999);
      play.tap(button);
      expect([actsOn(play), play.state.offersMsLeft]).toEqual([['rake'], 5000]);
      play.clock.advance(1);
      expect([play.state.offers.length, play.state.offersMsLeft]).toEqual([0, null]);
    },
  );

  test('with no offer, drawing starts no countdown', () => {
    expect(withWork().state.offersMsLeft).toBeNull();
  });

  test.each([
    ['the album', (play) => play.hold('album'), (play) => play.tap('album')],
    ['the background', (play) => play.setForeground(false), (play) => play.setForeground(true)],
  ])('%s pauses those seconds', (_, leave, comeBack) => {
    const play = withOffer();
    play.tap('left');
    play.clock.advance(1000);
    play.setForeground(true);
    play.clock.advance(1000);
    leave(play);
    play.clock.advance(60_000);
    comeBack(play);
    play.clock.advance(2999);
    expect([actsOn(play), play.state.offersMsLeft]).toEqual([['rake'], 3000]);
    play.clock.advance(1);
    expect(actsOn(play)).toEqual([]);
  });

  test('a new offer, or taking one back, makes the chip wait again', () => {
    const play = withOffer();
    play.press('step, rake');
    play.clock.advance(60_000);
    play.press('step, undo');
    play.clock.advance(60_000);
    expect([actsOn(play), play.state.segmentCount]).toEqual([['rake'], 1]);
  });
});

describe('what offers hold', () => {
  const pages = [pageOf('full', scribble(MAX_SEGMENTS))];

  test('is never a copy of the picture', () => {
    const play = playground({ pages });
    play.restorePage('full');
    const { segments } = play.state;
    play.hold('owl');
    play.press('left, rake');
    expect(play.state.offers.map(({ before }) => before.segments === segments)).toEqual([
      true,
      true,
      true,
    ]);
  });

  test('is at most three full pictures', () => {
    const play = playground({ pages });
    for (let round = 0; round < 5; round++) {
      play.restorePage('full');
      play.tap('rake');
    }
    expect(actsOn(play)).toEqual(['rake', 'rake', 'rake']);
  });

  test('drops the oldest first, whether Rake or a page cleared them', () => {
    const play = playground({ pages });
    play.press('step, rake');
    for (let round = 0; round < 5; round++) {
      play.restorePage('full');
      play.hold('mouse');
      play.tap('left');
    }
    const held = play.state.offers.filter(({ act }) => act !== 'school' && act !== 'press');
    expect(held.map(({ before }) => before.segmentCount)).toEqual(Array(3).fill(MAX_SEGMENTS));
  });

  test('is a whole lesson, and past the limit still the way back to the old one', () => {
    const play = playground({ lessons: { owl: '2 left' } });
    play.press('step, rake');
    play.hold('owl');
    for (let press = 0; press < MAX_LESSON_COMMANDS; press++) play.tap(press % 2 ? 'step' : 'left');
    expect(play.state.offers).toHaveLength(MAX_LESSON_COMMANDS + 2);
    for (let press = 0; press < MAX_LESSON_COMMANDS; press++) play.tap('undo');
    for (let press = 0; press < MAX_LESSON_COMMANDS; press++) play.press('step, rake');
    expect(play.state.offers).toHaveLength(MAX_OFFERS);
    while (play.state.offers.length > 0) play.tap('undo');
    expect(play.lessonOf('owl')).toBe('2 left');
  });
});
