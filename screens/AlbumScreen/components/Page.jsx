// One page in the carousel. A tap brings its picture and friends back.

import { memo, useDeferredValue, useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { common } from '../../../components/shapes';
import { gaps, radii, useLookStyles } from '../../../context/LookContext';
import { useToy, useToyState } from '../../../context/ToyContext';
import { useDeletionMotion } from '../hooks/useDeletionMotion';
import { usePageBox } from '../hooks/usePageBox';
import { Dimmer } from './Dimmer';
import { PagePicture } from './PagePicture';

const SLOWEST_TAP_MS = 3_600_000;
const WOBBLE_PT = 30;

export const Page = memo(function Page({ page }) {
  const toy = useToy();
  const styles = useLookStyles(stylesFor);
  const box = usePageBox();
  const doom = useDeletionMotion(page.id);
  const isShown = useToyState(({ shownPageId }) => shownPageId === page.id);
  // The page in view is drawn first, and its neighbours after it.
  const isInked = useDeferredValue(true, isShown);

  const tap = useMemo(
    () =>
      Gesture.Tap()
        .withTestId(`page-${page.id}`)
        .runOnJS(true)
        .maxDuration(SLOWEST_TAP_MS)
        .maxDistance(WOBBLE_PT)
        .onStart(() => toy.restorePage(page.id)),
    [toy, page.id],
  );

  return (
    <GestureDetector gesture={tap}>
      <Animated.View testID="page" style={[styles.page, box, doom.body]}>
        <PagePicture page={page} isInked={isInked} />
        <Dimmer style={doom.shade} />
        <Animated.View
          testID="page-outline"
          style={[common.overlay, styles.outline, doom.outline]}
        />
      </Animated.View>
    </GestureDetector>
  );
});

const stylesFor = (colors) =>
  StyleSheet.create({
    page: { position: 'absolute' },
    outline: { borderWidth: gaps.xs, borderColor: colors.red, borderRadius: radii.md },
  });
