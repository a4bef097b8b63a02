// A lesson's commands, as school, a replay and the certificate all show them.

import { memo, useMemo } from 'react';
import { View } from 'react-native';

import { CommandPicture } from '../../../components/art/CommandPicture';
import { Glyph } from '../../../components/art/Glyph';
import { common } from '../../../components/shapes';
import { useLook } from '../../../context/LookContext';
import { ROW_HEIGHT, rowsInView, rowsOf } from './lessonRows';

const Tile = memo(function Tile({ left, top, ...picture }) {
  return (
    <View style={[common.absolute, { left, top, zIndex: picture.isMarked ? 1 : 0 }]}>
      <CommandPicture {...picture} />
    </View>
  );
});

/** Three dots between the rows: "there is more this way". */
function More({ size, ...place }) {
  const { colors } = useLook();
  return (
    <View testID="lesson-more" style={[common.absolute, place]}>
      <Glyph name="dots-horizontal" size={size * 0.7} color={colors.onPaper} />
    </View>
  );
}

/** Of a long lesson it shows the part that ends in `focus`, or else the beginning. */
export function Lesson({ program, focus, marked, width, tileSize, height = Infinity, itemTestID }) {
  const rows = useMemo(() => rowsOf(program, width / tileSize), [program, width, tileSize]);
  const { first, last } = rowsInView(rows, {
    width: width / tileSize,
    height: height / tileSize,
    focus,
  });
  const shown = rows.slice(first, last + 1);
  const box = {
    width: tileSize * Math.max(0, ...shown.map((row) => row.width)),
    height: tileSize * ROW_HEIGHT * shown.length,
  };
  return (
    <View style={box}>
      {shown.flatMap(({ tiles }, row) =>
        tiles.map(({ command, left }) => (
          <Tile
            key={command.id}
            testID={itemTestID}
            command={command}
            size={tileSize}
            isMarked={command === marked}
            left={left * tileSize}
            top={row * ROW_HEIGHT * tileSize}
          />
        )),
      )}
      {first > 0 && <More size={tileSize} left={0} top={-0.46 * tileSize} />}
      {last < rows.length - 1 && <More size={tileSize} right={0} bottom={-0.24 * tileSize} />}
    </View>
  );
}
