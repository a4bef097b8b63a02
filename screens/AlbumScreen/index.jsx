// The album, as an overlay on the canvas. The bars stay in reach, for Rake and Album.

import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Emoji } from '../../components/art/Emoji';
import { useEntrance } from '../../components/motion';
import { common } from '../../components/shapes';
import { useLayout } from '../../context/LayoutContext';
import { radii, useLook, useLookStyles } from '../../context/LookContext';
import { useToyState } from '../../context/ToyContext';
import { shownIndexOf } from '../../engine/album';
import { PageDots } from './components/PageDots';
import { Pager } from './components/Pager';
import { SweptPage } from './components/SweptPage';
import { UndoChip } from './components/UndoChip';

function EmptyBook() {
  const { canvas } = useLayout();
  return (
    <View
      testID="album-empty"
      accessible
      role="img"
      aria-label="The album is empty"
      style={[common.overlay, common.centred]}
    >
      <Emoji name="book" size={Math.min(canvas.width, canvas.height) * 0.6} />
    </View>
  );
}

export default function AlbumScreen() {
  const styles = useLookStyles(stylesFor);
  const { reducedMotion } = useLook();
  const { canvas } = useLayout();
  const isRead = useToyState(({ unreadPageCount }) => unreadPageCount === 0);
  const count = useToyState(({ pages }) => pages.length);
  const index = useToyState(shownIndexOf);
  const hasPages = isRead && count > 0;
  const entrance = useEntrance();
  const opening = useAnimatedStyle(() => ({
    opacity: entrance.get(),
    transform: [{ scale: reducedMotion ? 1 : 1 - 0.15 * (1 - entrance.get()) ** 2 }],
  }));

  return (
    <Animated.View
      testID="album-view"
      role="group"
      aria-label={hasPages ? `Picture ${index + 1} of ${count}` : 'Album'}
      style={[styles.shelf, canvas, opening]}
    >
      {hasPages && <Pager key={`${canvas.width} ${canvas.height}`} number={index + 1} />}
      {hasPages && <PageDots count={count} index={index} />}
      {isRead && count === 0 && <EmptyBook />}
      <SweptPage />
      <UndoChip />
    </Animated.View>
  );
}

const stylesFor = (colors) =>
  StyleSheet.create({
    shelf: {
      position: 'absolute',
      backgroundColor: colors.shelf,
      borderRadius: radii.lg,
      overflow: 'hidden',
    },
  });
