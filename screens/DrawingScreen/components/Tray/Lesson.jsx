// A friend's lesson as tiles, with the command at work marked.

import { memo } from 'react';
import { View } from 'react-native';

import { CommandPicture } from '../../../../components/art/CommandPicture';
import { common, disc } from '../../../../components/shapes';
import { useLayout } from '../../../../context/LayoutContext';
import { useLook } from '../../../../context/LookContext';
import { useToyState } from '../../../../context/ToyContext';
import { lessonWindow } from './lessonWindow';

const Tile = memo(function Tile({ row, column, size, ...picture }) {
  const place = { position: 'absolute', left: column * size, top: row * size };
  return <CommandPicture testID="lesson-item" size={size} style={place} {...picture} />;
});

/** Three dots above or below the rows: "there is more this way". */
const More = memo(function More({ side, cell }) {
  const { colors } = useLook();
  const dot = { ...disc(cell * 0.17), backgroundColor: colors.glyph };
  const row = { left: 0, right: 0, [side]: -cell * 0.18, flexDirection: 'row', gap: cell * 0.17 };
  return (
    <View testID={`lesson-more-${side}`} style={[common.absolute, common.centred, row]}>
      <View style={dot} />
      <View style={dot} />
      <View style={dot} />
    </View>
  );
});

export function Lesson({ id }) {
  const { grid } = useLayout().tray;
  const { program, state } = useToyState(({ friends }) => friends[id]);
  const marked = useToyState(({ spotlight }) => spotlight.marks[id]?.command);
  const passesDone = useToyState(({ spotlight }) => spotlight.marks[id]?.passesDone);

  const isInSchool = state === 'inSchool';
  const focus = marked ?? program.at(isInSchool ? -1 : 0);
  const { tiles, firstRow, hasEarlier, hasLater } = lessonWindow(program, grid, focus);
  const { left, top, columns, rows, cell } = grid;
  const box = { left, top, width: columns * cell, height: rows * cell };
  return (
    <View testID={isInSchool ? 'lesson' : 'replay'} style={[common.absolute, box]}>
      {/* The rows move as one, so that a tile which stays in view is not drawn again. */}
      <View style={[common.ownLayer, { transform: [{ translateY: -firstRow * cell }] }]}>
        {tiles.map((tile) => (
          <Tile
            key={tile.command.id}
            {...tile}
            size={cell}
            passesDone={tile.command === marked ? passesDone : undefined}
          />
        ))}
      </View>
      {hasEarlier && <More side="top" cell={cell} />}
      {hasLater && <More side="bottom" cell={cell} />}
    </View>
  );
}
