import type { Feature } from '../core';
import { Alert, readAlert } from './alert';

export * from './alert';

export const alertsFeature: Feature = { entities: [Alert], rules: [readAlert] };
