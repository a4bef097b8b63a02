// A dot for each page. In a long album they are a window that slides with the page shown, and a
// shrunken dot at either end means "more".

import { StyleSheet, View } from 'react-native';

import { common, disc, square } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, useLook } from '../../../context/LookContext';
import { usePageBox } from '../hooks/usePageBox';

const MOST_DOTS = 9;

export function PageDots({ count, index }) {
  const { colors } = useLook();
  const { canvas } = useLayout();
  const page = usePageBox();
  const length = Math.min(count, MOST_DOTS);
  const first = Math.max(0, Math.min(index - Math.floor(length / 2), count - length));
  const last = first + length - 1;

  function dotFor(at) {
    if (at === index) return disc(gaps.sm);
    const meansMore = (at === first && first > 0) || (at === last && last < count - 1);
    return { ...disc(meansMore ? gaps.xs / 2 : gaps.xs), opacity: 0.6 };
  }

  const height = canvas.height - page.top - page.height;
  return (
    <View style={[common.absolute, common.centred, styles.row, { height }]}>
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
}

const styles = StyleSheet.create({
  row: { left: 0, right: 0, bottom: 0, flexDirection: 'row' },
});
