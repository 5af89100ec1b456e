import { createHmac, randomBytes } from 'node:crypto';
import express, { Router } from 'express';
import { StandIn } from './standIn';

export interface Message {
  type: string;
  id: string;
  shopId: string;
  [field: string]: any;
}

export type Answer = [status: number, body: object];

const accepted: Answer = [200, { status: 'accepted' }];

// Written from docs/gateways.md and not shared with the server, so that each checks the other.
export function sign(
  secret: string,
  body: string,
  timestamp = String(Math.floor(Date.now() / 1000)),
) {
  const digest = createHmac('sha256', secret)
    .update(`${timestamp}.${body}`)
    .digest('hex');
  return {
    'pilotlight-timestamp': timestamp,
    'pilotlight-signature': `v1=${digest}`,
  };
}

/** A service that speaks signed JSON. As it stands, it accepts each message once and keeps it. */
export class SignedService extends StandIn<Message> {
  readonly secret = randomBytes(24).toString('hex');

  readonly router = Router().post(
    '/',
    express.text({ type: 'application/json', limit: '5mb' }),
    async (request, response) => {
      const expected = sign(
        this.secret,
        request.body,
        request.get('pilotlight-timestamp'),
      );
      if (
        request.get('pilotlight-signature') !== expected['pilotlight-signature']
      )
        return response.sendStatus(401);
      const { outcome } = this.behaviour;
      const message: Message = JSON.parse(request.body);
      const [status, body] =
        outcome === 'fail'
          ? [503, {}]
          : message.type === 'ping'
            ? accepted
            : this.handle(message);
      await this.beforeAnswering();
      if (outcome === 'loseReply') response.destroy();
      else response.status(status).json(body);
    },
  );

  constructor(readonly url: string) {
    super();
  }

  get settings() {
    return { url: this.url, secret: this.secret };
  }

  protected handle(message: Message): Answer {
    if (this.behaviour.outcome === 'decline')
      return [422, { message: 'The stand-in is set to decline.' }];
    if (!this.received.some(({ id }) => id === message.id))
      this.received.push(message);
    return accepted;
  }
}
