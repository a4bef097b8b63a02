// A button at its place on the drawing screen.

import { PictureButton } from '../../../components/PictureButton';
import { useLayout } from '../../../context/LayoutContext';
import { useToyState } from '../../../context/ToyContext';

export function BarButton({ id, ...props }) {
  const { size, spots } = useLayout();
  const covered = useToyState(({ view }) => view === 'reference');
  return (
    <PictureButton
      id={id}
      size={size}
      style={{ position: 'absolute', ...spots[id] }}
      covered={covered}
      {...props}
    />
  );
}
