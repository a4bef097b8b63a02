// The drawing's undo chip, while there is something to take back.

import { FriendPicture } from '../../../components/art/FriendPicture';
import { Token } from '../../../components/art/Token';
import { labelOf } from '../../../components/labels';
import { CHIP_PICTURE_SHARE, UndoChip } from '../../../components/UndoChip';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';
import { lastActOf } from '../../../engine/history';

function labelFor(state) {
  const { kind, button } = lastActOf(state) ?? {};
  if (kind === 'page') return 'Take back the album page';
  return `Take back ${labelOf(button)}${kind === 'school' ? ' going to school' : ''}`;
}

function ActPicture({ size }) {
  const kind = useToyState((state) => lastActOf(state)?.kind);
  const button = useToyState((state) => lastActOf(state)?.button);
  if (kind === 'school') return <FriendPicture id={button} state="inSchool" size={size} />;
  return <Token button={kind === 'page' ? 'openAlbum' : button} size={size} />;
}

export function TakeBackChip() {
  const { size, spots } = useLayout();
  const isShown = useToyState((state) => state.view === 'drawing' && Boolean(lastActOf(state)));
  const picture = <ActPicture size={Math.round(size * CHIP_PICTURE_SHARE)} />;
  return isShown && <UndoChip label={labelFor} size={size} corner={spots.undo} picture={picture} />;
}
