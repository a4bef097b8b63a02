// The arrangement of the screen for the present window.

import { createContext, use, useMemo } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { arrange } from './arrangement';
import { useWindowSize } from './useWindowSize';

const LayoutContext = createContext(null);

export function LayoutProvider({ children }) {
  const { width, height } = useWindowSize();
  const insets = useSafeAreaInsets();
  const layout = useMemo(() => arrange({ width, height }, insets), [width, height, insets]);
  return <LayoutContext value={layout}>{children}</LayoutContext>;
}

export const useLayout = () => use(LayoutContext);
