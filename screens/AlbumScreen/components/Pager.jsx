// The carousel: one page a swipe, with only the shown page and its neighbours mounted. To a screen
// reader or a keyboard it is a single control, which keeps the focus while pages come and go.

import { useRef } from 'react';
import { View } from 'react-native';
import { Carousel } from 'react-native-reanimated-carousel';

import { assistiveProps } from '../../../components/assistive';
import { useLayout } from '../../../context/LayoutContext';
import { useToy } from '../../../context/ToyContext';
import { usePaging } from '../hooks/usePaging';
import { Page } from './Page';

const TURNING = { type: 'timing', duration: 200 };

const idOf = (page) => page.id;

export function Pager({ number }) {
  const toy = useToy();
  const { width, height } = useLayout().canvas;
  const carousel = useRef(null);
  const paging = usePaging();

  const restore = () => toy.restorePage(toy.store.getState().shownPageId);
  const next = () => carousel.current.next();
  const previous = () => carousel.current.prev();

  // The key starts the carousel afresh on the album's page after a deletion. Left to itself it
  // would show a frame at its old offset before moving there.
  return (
    <View
      testID="pager"
      aria-label={`Bring back page ${number}`}
      // eslint-disable-next-line react-hooks/refs -- the actions only run in event handlers
      {...assistiveProps({ activate: restore, next, previous })}
      onKeyDown={({ key }) => ({ ArrowRight: next, ArrowLeft: previous })[key]?.()}
    >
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
            <Page page={item} />
          </View>
        )}
      />
    </View>
  );
}
