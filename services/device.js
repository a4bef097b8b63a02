// All that the toy needs of the device. Tests hand the app stand-ins instead.

import { randomUUID } from 'expo-crypto';

import { clock } from './clock';
import { deviceStorage } from './deviceStorage';

export const device = { clock, newId: randomUUID, storage: deviceStorage };
