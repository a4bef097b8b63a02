// A saved picture on its paper, with the friends that come with it.

import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { Emoji } from '../../../components/art/Emoji';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLookStyles } from '../../../context/LookContext';
import { FRIEND_IDS } from '../../../engine/friends';
import { PageInk } from './PageInk';

export const PagePicture = memo(function PagePicture({ page }) {
  const styles = useLookStyles(stylesFor);
  const { size } = useLayout();
  const trained = FRIEND_IDS.filter((id) => page.certificates[id].length > 0);
  return (
    <View testID="page-picture" style={[common.overlay, styles.paper]}>
      <PageInk page={page} />
      <View style={styles.friends}>
        {trained.map((id) => (
          <Emoji key={id} name={id} size={Math.max(27, size * 0.48)} />
        ))}
      </View>
    </View>
  );
});

const stylesFor = (colors) =>
  StyleSheet.create({
    paper: { backgroundColor: colors.paper, borderRadius: radii.md, overflow: 'hidden' },
    friends: {
      position: 'absolute',
      left: gaps.xs,
      bottom: gaps.xs,
      flexDirection: 'row',
      gap: gaps.xs,
    },
  });
