// The drawing's undo chip, while there is something to take back.

import { FriendPicture } from '../../../components/art/FriendPicture';
import { Token } from '../../../components/art/Token';
import { labelOf } from '../../../components/labels';
import { CHIP_PICTURE_SHARE, UndoChip } from '../../../components/UndoChip';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';
import { lastActOf } from '../../../engine/history';

function nameOf(kind, button) {
  if (kind === 'page') return 'the album page';
  return kind === 'school' ? `${labelOf(button)} going to school` : labelOf(button);
}

function ActPicture({ kind, button, size }) {
  if (kind === 'school') return <FriendPicture id={button} state="inSchool" size={size} />;
  return <Token button={kind === 'page' ? 'openAlbum' : button} size={size} />;
}

export function TakeBackChip() {
  const { size, spots } = useLayout();
  const kind = useToyState((state) => state.view === 'drawing' && lastActOf(state)?.kind);
  const button = useToyState((state) => lastActOf(state)?.button);
  if (!kind) return null;
  return (
    <UndoChip
      label={`Take back ${nameOf(kind, button)}`}
      size={size}
      corner={spots.undo}
      picture={
        <ActPicture kind={kind} button={button} size={Math.round(size * CHIP_PICTURE_SHARE)} />
      }
    />
  );
}
