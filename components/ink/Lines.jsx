// Lines of ink, and the sheet that they are drawn on.

import { memo } from 'react';
import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';

import { INKS } from '../../context/LookContext';
import { common } from '../shapes';
import { lineWidthAt, pathsOf } from './paths';

/** Segments `from` up to `to`. The array only ever grows, so equal props mean equal lines. */
export const Lines = memo(function Lines({ segments, from, to }) {
  return pathsOf(segments, from, to).map(({ colorIndex, d }, index) => (
    <Path key={index} d={d} stroke={INKS[colorIndex].color} />
  ));
});

/** One Svg over `box`, a part of the paper in points, whose children are drawn in units. */
export function Sheet({ paper, scale, box = { ...paper, left: 0, top: 0 }, children }) {
  const { left, top, width, height } = box;
  const inUnits = [left - paper.width / 2, top - paper.height / 2, width, height].map(
    (points) => points / scale,
  );
  return (
    <View
      collapsable={false}
      style={[common.absolute, common.ownLayer, { left, top, width, height }]}
    >
      <Svg width={width} height={height} viewBox={inUnits.join(' ')}>
        <G
          fill="none"
          strokeWidth={lineWidthAt(scale)}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {children}
        </G>
      </Svg>
    </View>
  );
}
