// One MaterialCommunityIcons picture. It is drawn as text, so screen readers are kept from it.

import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

export function Glyph({ name, size, color }) {
  return <MaterialCommunityIcons aria-hidden name={name} size={Math.round(size)} color={color} />;
}
