import * as fc from 'fast-check';

import { lessonWindow } from '../../screens/DrawingScreen/components/Tray/lessonWindow';
import { programOf } from '../support/programs';

test('tiles go in reading order, and one with a dice is never split over two rows', () => {
  const { tiles } = lessonWindow(programOf('step, left, 3 step, left, 2 owl'), {
    columns: 3,
    rows: 5,
  });
  expect(tiles.map(({ row, column }) => `${row}.${column}`)).toEqual([
    '0.0',
    '0.1',
    '1.0',
    '1.2',
    '2.0',
  ]);
});

test('the view is an unbroken part of the lesson that holds the focus, and tells of the rest', () => {
  const presses = fc.array(fc.constantFrom('step', '2 step'), {
    minLength: 1,
    maxLength: 80,
    size: 'max',
  });
  const grids = fc.record({
    columns: fc.integer({ min: 2, max: 8 }),
    rows: fc.integer({ min: 1, max: 6 }),
  });
  fc.assert(
    fc.property(presses, grids, fc.nat(), (texts, grid, some) => {
      const program = programOf(texts.join(', '));
      const focus = program[some % program.length];
      const { tiles, firstRow, hasEarlier, hasLater } = lessonWindow(program, grid, focus);
      const commands = tiles.map(({ command }) => command);
      const from = program.indexOf(commands[0]);
      expect(commands).toContain(focus);
      expect(commands).toEqual(program.slice(from, from + commands.length));
      expect([hasEarlier, hasLater]).toEqual([from > 0, commands.at(-1) !== program.at(-1)]);
      expect(tiles.filter(({ row }) => row < firstRow || row >= firstRow + grid.rows)).toEqual([]);
    }),
  );
});
