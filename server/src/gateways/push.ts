import type { AlertNotice } from '@pilotlight/domain';
import { ping, tell, type Gateway, type SignedEndpoint } from './signedJson';

export interface PushRelay extends Gateway {
  /** Each token is one that an app gave to its `PushGateway`. */
  send(tokens: string[], alert: AlertNotice): Promise<void>;
}

export const pushRelay = (endpoint: SignedEndpoint): PushRelay => ({
  test: () => ping(endpoint),
  send: (tokens, alert) =>
    tell(endpoint, { type: 'push.send', id: alert.id, tokens, alert }),
});
