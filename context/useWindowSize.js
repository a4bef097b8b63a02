// The safe area's frame follows an iPad window as it is resized, which Dimensions may not.

export { useSafeAreaFrame as useWindowSize } from 'react-native-safe-area-context';
