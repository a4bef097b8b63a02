// The turtle and the line growing from its tail. Both are plain views that only a transform
// moves, so the frames of a tick redraw no Svg.

import { memo } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { TurtlePicture } from '../../../components/art/TurtlePicture';
import { lineWidthAt } from '../../../components/ink/paths';
import { common, square } from '../../../components/shapes';
import { INKS } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { STEP_LENGTHS } from '../../../engine/turtle';
import { viewportOf } from '../../../engine/viewport';
import { useGlide } from '../hooks/useGlide';
import { useViewport } from '../hooks/useViewport';

const TURTLE_UNITS = 54;
const SMALLEST_TURTLE_PT = 42;
const MOVER = [common.absolute, common.ownLayer, { alignItems: 'center' }];

const centredOn = (paper, { width, height }) => ({
  width,
  height,
  left: (paper.width - width) / 2,
  top: (paper.height - height) / 2,
});

const Stroke = memo(function Stroke({ glide, progress, paper, scale, color }) {
  const box = { width: lineWidthAt(scale) * scale, height: STEP_LENGTHS.big * scale };
  const growth = useAnimatedStyle(() => {
    const { x, y, headingDeg, dx, dy } = glide.get();
    const grown = progress.get();
    return {
      transform: [
        { translateX: (x + (dx * grown) / 2) * scale },
        { translateY: (y + (dy * grown) / 2) * scale },
        { rotate: `${headingDeg}deg` },
        { scaleY: (Math.hypot(dx, dy) * grown) / STEP_LENGTHS.big },
      ],
    };
  });
  return (
    <Animated.View testID="stroke" style={[MOVER, centredOn(paper, box), growth]}>
      <View style={[box, { backgroundColor: color }]} />
    </Animated.View>
  );
});

/** The view is centred on the pen, with the turtle in its upper half, so it pivots on its tail. */
const Body = memo(function Body({ glide, progress, paper, scale, ink }) {
  const size = Math.round(Math.max(TURTLE_UNITS * viewportOf(paper).scale, SMALLEST_TURTLE_PT));
  const pose = useAnimatedStyle(() => {
    const { x, y, headingDeg, dx, dy, turn } = glide.get();
    const gone = progress.get();
    return {
      transform: [
        { translateX: (x + dx * gone) * scale },
        { translateY: (y + dy * gone) * scale },
        { rotate: `${headingDeg + turn * gone}deg` },
      ],
    };
  });
  return (
    <Animated.View
      testID="turtle"
      accessible
      role="img"
      aria-label={`Turtle, ${ink.name}`}
      style={[MOVER, centredOn(paper, square(2 * size)), pose]}
    >
      <TurtlePicture size={size} color={ink.color} />
    </Animated.View>
  );
});

export function Turtle() {
  const turtle = useToyState((state) => state.turtle);
  const stroke = useToyState((state) => state.stroke);
  const shared = { ...useGlide(turtle, stroke), ...useViewport() };
  const ink = INKS[turtle.colorIndex];
  return (
    <>
      <Stroke {...shared} color={stroke ? ink.color : 'transparent'} />
      <Body {...shared} ink={ink} />
    </>
  );
}
