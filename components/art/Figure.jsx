// What a friend does, in small: its lines, and an arrow for where and how it leaves the turtle.

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Polygon } from 'react-native-svg';

import { CONSTANT_COLORS as colors, INKS } from '../../context/LookContext';
import { FIGURE_SIDE } from '../../engine/figure';
import { colorGroupsOf, pathsOf } from '../ink/paths';
import { common, square, wedgePath } from '../shapes';
import { ColorPicture, ControlPicture, SizePicture } from './ControlPicture';
import { arrowOf, figureLayout } from './figureLayout';
import { LEFT_FLIPPER, RIGHT_FLIPPER } from './turtleArt';

const MARGIN = 5;
const VIEW_BOX = `${-MARGIN} ${-MARGIN} ${FIGURE_SIDE + 2 * MARGIN} ${FIGURE_SIDE + 2 * MARGIN}`;
const THINNEST_LINE_PT = 0.7;

/** The arrow is hollow, so that it stands out from its line, unless the friend changes the colour. */
function Arrow({ corners, figure: { turtle, counts } }) {
  return (
    <Polygon
      testID="figure-arrow"
      points={corners.join(' ')}
      fill={counts.color > 0 ? INKS[turtle.colorIndex].color : colors.onAccent}
      stroke={colors.onPaper}
      strokeWidth={4.5}
      strokeLinejoin="round"
    />
  );
}

function Drawing({ figure, size }) {
  const { lines } = figure;
  const { scale, shift, arrow } = figureLayout(figure);
  // The more ink there is, the finer the pen, so that a flower does not fill in.
  const length = lines.reduce((sum, { x1, y1, x2, y2 }) => sum + Math.hypot(x2 - x1, y2 - y1), 0);
  const pen = Math.max(Math.min(9, 3200 / length), (THINNEST_LINE_PT * FIGURE_SIDE) / size);
  return (
    <Svg viewBox={VIEW_BOX} {...square(size)}>
      <G
        transform={`translate(${shift}) scale(${scale})`}
        fill="none"
        strokeWidth={pen / scale}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        {pathsOf(colorGroupsOf(lines)).map(({ colorIndex, d }) => (
          <Path key={colorIndex} d={d} stroke={INKS[colorIndex].color} />
        ))}
      </G>
      <Arrow corners={arrow} figure={figure} />
    </Svg>
  );
}

/** The angle swept, in the colour of its Rotate button. */
function Turn({ figure, size }) {
  const { turtle, turnDeg } = figure;
  const sweptDeg = turnDeg % 360 || Math.sign(turnDeg) * 359;
  const corners = arrowOf(turtle, 1.3).map((corner) => corner.map((at) => at + FIGURE_SIDE / 2));
  return (
    <Svg viewBox={VIEW_BOX} {...square(size)}>
      <Path
        d={wedgePath(Math.min(sweptDeg, 0), Math.max(sweptDeg, 0))}
        fill={turnDeg < 0 ? LEFT_FLIPPER : RIGHT_FLIPPER}
      />
      <Arrow corners={corners} figure={figure} />
    </Svg>
  );
}

function Picture({ figure, size }) {
  const { lines, turtle, counts } = figure;
  const button = { size: size * 1.15, color: colors.onPaper };
  if (lines.length > 0) return <Drawing figure={figure} size={size} />;
  if (counts.left + counts.right > 0) return <Turn figure={figure} size={size} />;
  if (counts.color > 0) return <ColorPicture {...button} paint={INKS[turtle.colorIndex].color} />;
  if (counts.size > 0) return <SizePicture {...button} stepSize={turtle.stepSize} />;
  return counts.center > 0 && <ControlPicture name="center" {...button} />;
}

export const Figure = memo(function Figure({ figure, size }) {
  return (
    <View testID="figure" style={[square(size), common.centred]}>
      <Picture figure={figure} size={size} />
    </View>
  );
});
