// While the turtle is off the canvas, a marker on the edge that points to it.

import { memo } from 'react';
import { View } from 'react-native';

import { Glyph } from '../../../components/art/Glyph';
import { TurtlePicture } from '../../../components/art/TurtlePicture';
import { common, disc, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { isTurtleLost } from '../../../engine/viewport';

// In the blue of Center's pulse, since that is the button that fetches the turtle.
const Arrow = memo(function Arrow({ size }) {
  const { colors } = useLook();
  return (
    <View style={{ alignItems: 'center' }}>
      <Glyph name="triangle" size={size * 0.34} color={colors.blue} />
      <View style={[disc(size * 0.62), { marginTop: -size * 0.1, backgroundColor: colors.blue }]}>
        <TurtlePicture size={size * 0.62} color={colors.blue} />
      </View>
    </View>
  );
});

function Marker() {
  const { canvas, size: buttonSize } = useLayout();
  const { x, y } = useToyState((state) => state.turtle);
  const size = buttonSize * 1.1;
  const [reachX, reachY] = [(canvas.width - size) / 2, (canvas.height - size) / 2];
  const toEdge = 1 / Math.max(Math.abs(x) / reachX, Math.abs(y) / reachY);
  const transform = [
    { translateX: x * toEdge },
    { translateY: y * toEdge },
    { rotate: `${Math.atan2(x, -y)}rad` },
  ];
  return (
    <View
      testID="turtle-pointer"
      accessible
      role="img"
      aria-label="The turtle is off the canvas"
      style={[
        common.absolute,
        square(size),
        common.centred,
        { left: reachX, top: reachY, transform },
      ]}
    >
      <Arrow size={size} />
    </View>
  );
}

export function TurtlePointer() {
  return useToyState(isTurtleLost) ? <Marker /> : null;
}
