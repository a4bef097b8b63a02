// The undo chip on the canvas, while there is something to take back.

import { labelOf } from '../../../components/labels';
import { UndoChip } from '../../../components/UndoChip';
import { useFrameLater } from '../../../components/useFrameLater';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';
import { isCanvasInSight } from '../../../engine/state';
import { lastOfferOf, OFFERS_END_MS } from '../../../engine/undo';

const PICTURE = 'Bring back the picture';

const LABELS = {
  rake: () => PICTURE,
  page: () => 'Bring back the picture and the friends',
  press: ({ button }) => `Take back ${labelOf(button)}`,
  school({ button, before }, friends) {
    const name = labelOf(button);
    if (friends[button].oldLesson || before?.friends[button].state === 'trained')
      return `Bring back ${name}’s old lesson`;
    return friends[button].state === 'inSchool' ? `Take ${name} out of school` : PICTURE;
  },
};

function labelFor(state) {
  const offer = lastOfferOf(state);
  return offer && isCanvasInSight(state) ? LABELS[offer.act](offer, state.friends) : null;
}

export function OfferChip() {
  const { size, spots } = useLayout();
  const label = useToyState(labelFor);
  const msLeft = useToyState((state) => state.offersMsLeft);
  // The chip waits for the act that it offers to take back to be shown.
  const hasWaited = useFrameLater(label !== null);
  return (
    label &&
    hasWaited && (
      <UndoChip
        label={label}
        size={size}
        corner={spots.undo}
        msLeft={msLeft}
        fullMs={OFFERS_END_MS}
      />
    )
  );
}
