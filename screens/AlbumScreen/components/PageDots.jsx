// A dot for each page. A long album shows them a group at a time, so that every swipe moves the
// bright dot, and a shrunken dot at either end means "more".

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { common, disc, square } from '../../../components/shapes';
import { gaps, useLook } from '../../../context/LookContext';
import { usePageBox } from '../hooks/usePageBox';

const MOST_DOTS = 9;
const GROUP = MOST_DOTS - 2;

export const PageDots = memo(function PageDots({ count, index }) {
  const { colors } = useLook();
  const page = usePageBox();
  const length = Math.min(count, MOST_DOTS);
  const first = Math.max(0, Math.min(GROUP * Math.floor((index - 1) / GROUP), count - length));
  const last = first + length - 1;

  function dotFor(at) {
    if (at === index) return disc(gaps.sm);
    const meansMore = (at === first && first > 0) || (at === last && last < count - 1);
    return { ...disc(meansMore ? gaps.xs / 2 : gaps.xs), opacity: 0.6 };
  }

  return (
    <View style={[common.absolute, common.centred, styles.row, { top: page.top + page.height }]}>
      {Array.from({ length }, (_, n) => first + n).map((at) => (
        <View key={at} style={[square(gaps.md), common.centred]}>
          <View
            testID={at === index ? 'shown-dot' : 'dot'}
            style={[dotFor(at), { backgroundColor: colors.onAccent }]}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { left: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
