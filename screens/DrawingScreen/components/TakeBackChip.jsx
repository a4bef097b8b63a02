// The drawing's undo chip, while there is something to take back.

import { labelOf } from '../../../components/labels';
import { UndoChip } from '../../../components/UndoChip';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';
import { lastActOf } from '../../../engine/history';

function nameOf(kind, button) {
  if (kind === 'page') return 'the album page';
  return kind === 'school' ? `${labelOf(button)} going to school` : labelOf(button);
}

export function TakeBackChip() {
  const { size, spots } = useLayout();
  const kind = useToyState((state) => state.view === 'drawing' && lastActOf(state)?.kind);
  const button = useToyState((state) => lastActOf(state)?.button);
  if (!kind) return null;
  return <UndoChip label={`Take back ${nameOf(kind, button)}`} size={size} corner={spots.undo} />;
}
