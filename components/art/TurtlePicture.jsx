// The turtle, inside a ring of its ink.

import { memo } from 'react';
import { View } from 'react-native';
import { SvgXml } from 'react-native-svg';

import { common, disc, square } from '../shapes';
import { TURTLE_ART } from './turtleArt';

const TURTLE_XML = `<svg viewBox="0 0 100 100">${TURTLE_ART}</svg>`;

const Body = memo(function Body({ size }) {
  return (
    <View style={common.overlay}>
      <SvgXml xml={TURTLE_XML} {...square(size)} />
    </View>
  );
});

export function TurtlePicture({ size, color }) {
  return (
    <View style={square(size)}>
      <View style={[disc(size), { borderWidth: size * 0.055, borderColor: color }]} />
      <Body size={size} />
    </View>
  );
}
