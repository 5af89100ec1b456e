import type { IncomingHttpHeaders } from 'node:http';
import type { ServiceSettings } from '@pilotlight/domain';
import type { Endpoint } from './endpoint';
import { isSignedWith } from './signatures';
import { ping, tell, type Gateway } from './signedJson';

export interface TextGateway extends Gateway {
  /** Knows nothing of opt-outs. To text a customer, use `sendText`. */
  send(text: { id: string; to: string; body: string }): Promise<void>;
  /** Whether a webhook really comes from this phone line. */
  signed(headers: IncomingHttpHeaders, body: Buffer): boolean;
  /** Where urgent alerts are texted. */
  alertPhone: string | null;
}

export const textGateway = (
  endpoint: Endpoint<ServiceSettings['phoneLine']>,
): TextGateway => ({
  test: () => ping(endpoint),
  send: ({ id, to, body }) =>
    tell(endpoint, { type: 'text.send', id, to, body }),
  signed: (headers, body) =>
    isSignedWith(endpoint.settings.secret, headers, body),
  alertPhone: endpoint.settings.alertPhone,
});
