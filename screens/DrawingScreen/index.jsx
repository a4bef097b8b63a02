// The main screen: the canvas, the friends and the controls.

import { StyleSheet, View } from 'react-native';

import { useLookStyles } from '../../context/LookContext';
import { useToyState } from '../../context/ToyContext';
import { Canvas } from './components/Canvas';
import { Certificate } from './components/Certificate';
import { ControlBar } from './components/ControlBar';
import { FriendsBar } from './components/FriendsBar';
import { InfoButton } from './components/InfoButton';

export default function DrawingScreen() {
  const styles = useLookStyles(stylesFor);
  const view = useToyState((state) => state.view);
  return (
    <View aria-hidden={view === 'reference'} style={styles.screen}>
      <Canvas />
      <FriendsBar />
      <ControlBar />
      {view !== 'album' && <InfoButton />}
      {view === 'drawing' && <Certificate />}
    </View>
  );
}

const stylesFor = (colors) =>
  StyleSheet.create({
    screen: { flex: 1, backgroundColor: colors.ground },
  });
