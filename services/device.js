// All that the toy needs of the device. Tests hand the app stand-ins instead.

import { clock } from './clock';
import { deviceStorage } from './deviceStorage';
import { newId } from './newId';

export const device = { clock, newId, storage: deviceStorage };
