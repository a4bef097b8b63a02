// The album's pages. To a screen reader or a keyboard they are a single control, which keeps the
// focus while pages come and go.

import { useRef } from 'react';
import { View } from 'react-native';

import { assistiveProps } from '../../../components/assistive';
import { useToy } from '../../../context/ToyContext';
import { usePaging } from '../hooks/usePaging';
import { PageCarousel } from './PageCarousel';

export function Pager({ number }) {
  const toy = useToy();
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
      <PageCarousel key={paging.data.length} ref={carousel} {...paging} />
    </View>
  );
}
