// What a friend draws, in small. A lesson that draws no line shows its first command instead.

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useLook } from '../../context/LookContext';
import { FIGURE_SIDE } from '../../engine/figure';
import { pathDataOf } from '../ink/paths';
import { common, square } from '../shapes';
import { PressPicture } from './CommandPicture';

const MARGIN = 5;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${FIGURE_SIDE + 2 * MARGIN} ${FIGURE_SIDE + 2 * MARGIN}`;
const THINNEST_LINE_PT = 0.6;

export const Figure = memo(function Figure({ figure: { lines, firstCommand }, size }) {
  const { colors } = useLook();
  // The more ink there is, the finer the pen, so that a flower does not fill in.
  const length = lines.reduce((sum, { x1, y1, x2, y2 }) => sum + Math.hypot(x2 - x1, y2 - y1), 0);
  const penWidth = Math.max(Math.min(8, 3200 / length), (THINNEST_LINE_PT * FIGURE_SIDE) / size);
  return (
    <View testID="figure" style={[square(size), common.centred]}>
      {lines.length === 0 ? (
        <PressPicture command={firstCommand} size={size * 1.15} />
      ) : (
        <Svg viewBox={VIEW_BOX} {...square(size)}>
          <Path
            d={pathDataOf(lines)}
            fill="none"
            stroke={colors.onPaper}
            strokeWidth={penWidth}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </Svg>
      )}
    </View>
  );
});
