// A button at its place on the drawing screen, dimmed or covered as the view demands.

import { PictureButton } from '../../../components/PictureButton';
import { KEEPING_BUTTONS } from '../../../context/arrangement';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';

export function BarButton({ id, ...props }) {
  const { size, spots } = useLayout();
  const view = useToyState((state) => state.view);
  return (
    <PictureButton
      id={id}
      size={size}
      style={{ position: 'absolute', ...spots[id] }}
      dimmed={view === 'album' && !KEEPING_BUTTONS.includes(id)}
      covered={view === 'reference'}
      {...props}
    />
  );
}
