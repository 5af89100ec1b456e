import { createSignal } from '../../shared/utils/createSignal';

/** Carries the email from sign-in to the reset form. A route param would put it in the address bar. */
export const typedEmail = createSignal('');
