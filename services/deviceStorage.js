// The device's storage, behind the interface that the rest of the app knows. Values are text.

import AsyncStorage from '@react-native-async-storage/async-storage';

export const deviceStorage = {
  load: (key) => AsyncStorage.getItem(key),
  save: (key, value) => AsyncStorage.setItem(key, value),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
