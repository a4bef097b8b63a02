// In a browser the safe area's frame is measured again only when the insets change.

export { useWindowDimensions as useWindowSize } from 'react-native';
