// Part of the toy's state as a shared value, which reaches the screen without a render.

import { useSharedValue } from 'react-native-reanimated';

import { useToy, useToyChange } from '../../../context/ToyContext';

export function useToyValue(select) {
  const value = useSharedValue(select(useToy().store.getState()));
  useToyChange(select, (selected) => value.set(selected));
  return value;
}
