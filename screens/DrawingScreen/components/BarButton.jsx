// A button at its place on the drawing screen.

import { PictureButton } from '../../../components/PictureButton';
import { useLayout } from '../../../context/LayoutContext';
import { useToy, useToyState } from '../../../context/ToyContext';

export function BarButton({ id, ...props }) {
  const toy = useToy();
  const { size, spots } = useLayout();
  const view = useToyState((state) => state.view);
  return (
    <PictureButton
      id={id}
      size={size}
      style={{ position: 'absolute', ...spots[id] }}
      covered={view === 'reference'}
      isDimmed={view === 'album' && !toy.isInUse(id)}
      {...props}
    />
  );
}
