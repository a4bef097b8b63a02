// The library's own stand-in for the safe area, with a frame that a test can resize.

import mock from 'react-native-safe-area-context/jest/mock';
import { create } from 'zustand';

export const windowMetrics = create(() => mock.initialWindowMetrics);

export const safeAreaContext = { ...mock, useSafeAreaFrame: () => windowMetrics().frame };
