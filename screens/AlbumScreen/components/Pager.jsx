// The carousel: one page a swipe, with only the shown page and its neighbours mounted.

import { useRef } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { useLayout } from '../../../context/LayoutContext';
import { usePaging } from '../hooks/usePaging';
import { Page } from './Page';

const TURNING = { type: 'timing', duration: 200 };

const idOf = (page) => page.id;

export function Pager() {
  const { width, height } = useLayout().canvas;
  const carousel = useRef(null);
  const paging = usePaging();

  // After a deletion the carousel starts afresh on the album's page. Left to itself it would show
  // a frame at its old offset before moving there.
  return (
    <Carousel
      key={paging.data.length}
      ref={carousel}
      {...paging}
      loop={false}
      renderWindowSize={2}
      animation={TURNING}
      keyExtractor={idOf}
      style={{ width, height }}
      renderItem={({ item }) => (
        <View style={{ width, height }}>
          <Page page={item} carousel={carousel} />
        </View>
      )}
    />
  );
}
