// The deleted page, swept off towards Rake. Its successor is already in place underneath.

import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useEntrance } from '../../../components/motion';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { useLook } from '../../../context/LookContext';
import { useToyState } from '../../../context/ToyContext';
import { PARTING_MS } from '../../../engine/deletion';
import { DIMMED, SUNK } from '../hooks/useDeletionMotion';
import { usePageBox } from '../hooks/usePageBox';
import { Dimmer } from './Dimmer';
import { PagePicture } from './PagePicture';

function Sweeping({ page }) {
  const { reducedMotion } = useLook();
  const { canvas, spots, size } = useLayout();
  const box = usePageBox();
  const progress = useEntrance(PARTING_MS * 0.9);
  const toRakeX = spots.rake.left + size / 2 - (canvas.left + canvas.width / 2);
  const toRakeY = spots.rake.top + size / 2 - (canvas.top + canvas.height / 2);

  const sweep = useAnimatedStyle(() => {
    if (reducedMotion) return { opacity: 1 - progress.get() };
    const gone = progress.get() ** 2;
    return {
      transform: [
        { translateX: toRakeX * gone },
        { translateY: toRakeY * gone },
        { rotate: `${25 * gone}deg` },
        { scale: (1 - SUNK) * (1 - 0.98 * gone) },
      ],
    };
  });

  return (
    <Animated.View testID="swept-page" style={[common.absolute, box, sweep]}>
      <PagePicture page={page} />
      <Dimmer style={{ opacity: DIMMED }} />
    </Animated.View>
  );
}

export function SweptPage() {
  const deletion = useToyState((state) => state.deletion);
  return deletion?.phase === 'swept' && deletion.wasShown ? (
    <Sweeping page={deletion.page} />
  ) : null;
}
