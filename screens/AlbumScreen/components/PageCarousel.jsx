// The carousel, tuned for small hands: one page a swipe, however slow the swipe.

import { View } from 'react-native';
import { ReduceMotion, useSharedValue, withTiming } from 'react-native-reanimated';
import { Carousel } from 'react-native-reanimated-carousel';
import { scheduleOnRN } from 'react-native-worklets';

import { useLayout } from '../../../context/LayoutContext';
import { Page } from './Page';

const SWIPE_PT = 20;
const TURNING_SHARE = 0.2;
const TURNING = { duration: 200, reduceMotion: ReduceMotion.Never };
const ANIMATION = { type: 'timing', ...TURNING };

const idOf = (page) => page.id;

export function PageCarousel(props) {
  const { data, defaultIndex, onSnapToItem } = props;
  const { width, height } = useLayout().canvas;
  const offset = useSharedValue(-defaultIndex * width);
  const lastIndex = data.length - 1;

  // The carousel turns only for a finger that is still moving when it lifts. A child who drags a
  // page aside, stops and lets go means to turn it too.
  function finishSlowSwipe({ translationX }) {
    'worklet';
    if (Math.abs(translationX) < width * TURNING_SHARE) return;
    const position = -offset.get() / width;
    const ahead = translationX < 0 ? Math.ceil(position) : Math.floor(position);
    const index = Math.max(0, Math.min(ahead, lastIndex));
    offset.set(
      withTiming(-index * width, TURNING, (finished) => {
        if (finished) scheduleOnRN(onSnapToItem, index);
      }),
    );
  }

  return (
    <Carousel
      {...props}
      loop={false}
      renderWindowSize={2}
      animation={ANIMATION}
      scrollOffsetValue={offset}
      onConfigurePanGesture={(pan) =>
        pan.activeOffsetX([-SWIPE_PT, SWIPE_PT]).onEnd(finishSlowSwipe)
      }
      keyExtractor={idOf}
      style={{ width, height }}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <Page page={item} />
        </View>
      )}
    />
  );
}
