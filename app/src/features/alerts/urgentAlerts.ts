import type { AlertNotice } from '@pilotlight/domain';
import { createSignal } from '../../shared/utils/createSignal';

/** Those that have been announced, and neither opened nor hidden. The newest is first. */
export const urgentAlerts = createSignal<AlertNotice[]>([]);
