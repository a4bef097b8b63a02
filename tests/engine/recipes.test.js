// The reference's recipes draw what they promise.

import { RECIPES } from '../../screens/ReferenceScreen/recipes';
import { headingOf } from '../support/pictures';
import { playground } from '../support/playground';
import { textOf } from '../support/programs';

function follow(play, title) {
  for (const { teach, presses } of RECIPES.find((recipe) => recipe.title === title).lines) {
    if (teach) play.teach(teach, textOf(presses));
    else play.press(`rake, ${textOf(presses)}`);
  }
  return play.state.segments;
}

const isHome = (x, y) => Math.hypot(x, y) < 1e-9;
const TWELVE_WAYS = Array.from({ length: 12 }, (_, turn) => 30 * turn);

test('a square, and then a flower', () => {
  const play = playground();
  expect(follow(play, 'A square').map(headingOf)).toEqual([0, 0, 90, 90, 180, 180, 270, 270]);

  const flower = follow(play, 'A flower');
  const petalsAt = (offset) => flower.filter((_, at) => at % 8 === offset);
  expect(petalsAt(0).map(headingOf)).toEqual(TWELVE_WAYS);
  expect(petalsAt(7).filter(({ x2, y2 }) => isHome(x2, y2))).toHaveLength(12);
});

test('a rainbow wheel', () => {
  const spokes = follow(playground(), 'A rainbow wheel').filter(({ x1, y1 }) => isHome(x1, y1));
  expect(spokes.map(headingOf)).toEqual(TWELVE_WAYS);
  expect(new Set(spokes.map(({ colorIndex }) => colorIndex)).size).toBe(8);
});
