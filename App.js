// The providers, then the drawing screen and the two views that open over it.

import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { LayoutProvider } from './context/LayoutContext';
import { LookProvider } from './context/LookContext';
import { ToyProvider } from './context/ToyContext';
import AlbumScreen from './screens/AlbumScreen';
import DrawingScreen from './screens/DrawingScreen';
import ReferenceScreen from './screens/ReferenceScreen';
import { device as realDevice } from './services/device';

// A right-to-left language would mirror the layout, ink and all. Builds turn that off; Expo Go does not.
const ROOT_STYLE = { flex: 1, direction: 'ltr' };

export default function App({ device = realDevice }) {
  return (
    <GestureHandlerRootView style={ROOT_STYLE}>
      <SafeAreaProvider>
        <LookProvider>
          <LayoutProvider>
            <ToyProvider device={device}>
              <StatusBar hidden />
              <DrawingScreen />
              <AlbumScreen />
              <ReferenceScreen />
            </ToyProvider>
          </LayoutProvider>
        </LookProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
