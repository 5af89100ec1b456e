import type { Denied } from './outcomes';

export type Sensor = 'camera' | 'location';

export type Access = { status: 'granted' } | { status: 'unasked' } | Denied;
