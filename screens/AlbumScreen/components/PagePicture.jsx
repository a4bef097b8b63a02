// A saved picture on its paper, scaled from its vectors, with the friends that come with it.

import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { FriendPicture } from '../../../components/art/FriendPicture';
import { Lines, Sheet } from '../../../components/ink/Lines';
import { common } from '../../../components/shapes';
import { useLayout } from '../../../context/LayoutContext';
import { gaps, radii, useLookStyles } from '../../../context/LookContext';
import { unpackPage } from '../../../engine/album';
import { FRIEND_IDS } from '../../../engine/friends';
import { frameOf, viewportOf } from '../../../engine/viewport';
import { usePageBox } from '../hooks/usePageBox';

function PageInk({ page, paper }) {
  const { segments } = useMemo(() => unpackPage(page), [page]);
  return (
    <Sheet paper={paper} scale={viewportOf(paper, frameOf(page)).scale}>
      <Lines segments={segments} from={0} to={segments.length} />
    </Sheet>
  );
}

export const PagePicture = memo(function PagePicture({ page, isInked = true }) {
  const styles = useLookStyles(stylesFor);
  const { size } = useLayout();
  const paper = usePageBox();
  const trained = FRIEND_IDS.filter((id) => page.certificates[id].length > 0);
  return (
    <View testID="page-picture" style={[common.overlay, styles.paper]}>
      {isInked && <PageInk page={page} paper={paper} />}
      <View style={styles.friends}>
        {trained.map((id) => (
          <FriendPicture key={id} id={id} state="trained" size={Math.max(36, size * 0.6)} />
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
    },
  });
