import { route } from '../http/route';
import type { Services } from '../services';

/** It names a sign-in, so pushes stop when that ends, even if the device never says so. */
export const pushTokenOf = ({ secrets }: Services, sessionId: string) =>
  secrets.sign('push tokens', sessionId);

export const getPushToken = route({
  method: 'get',
  path: '/alerts/push-token',
  summary: 'Get the token under which this device is sent pushes',
  access: 'signedIn',
  handle: async ({ caller, services }) => ({
    token: pushTokenOf(services, caller.sessionId),
  }),
});
