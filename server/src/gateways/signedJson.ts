import { randomUUID } from 'node:crypto';
import { field } from '@pilotlight/domain';
import * as z from 'zod';
import type { Endpoint } from './endpoint';
import { GatewayError } from './errors';
import { request, unexpectedStatus } from './http';
import { signatureHeaders } from './signatures';

export type SignedEndpoint = Endpoint<{ url: string; secret: string }>;

export interface Gateway {
  /** Proves that the service is there and knows the shop, or throws a `GatewayError`. */
  test(): Promise<void>;
}

/** A service acts once on each `id` of a `type`, however often it is sent. */
interface Message {
  type: string;
  id: string;
}

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const rejection = z.object({ message: field.line });

export function ask<Answer>(
  endpoint: SignedEndpoint,
  message: Message & Record<string, unknown>,
  answer: z.ZodType<Answer>,
): Promise<Answer> {
  const { service, shopId, settings } = endpoint;
  return endpoint.exchange(async signal => {
    const body = Buffer.from(JSON.stringify({ ...message, shopId }));
    const { status, data } = await request(endpoint, {
      method: 'POST',
      url: settings.url,
      headers: {
        'Content-Type': 'application/json',
        ...signatureHeaders(settings.secret, body),
      },
      data: body,
      signal,
    });
    if (status === 422) {
      const reason = rejection.safeParse(parseJson(data)).data?.message;
      throw new GatewayError(
        service,
        'rejected',
        reason ? `refused it: ${reason}` : 'refused it.',
      );
    }
    if (status >= 400) throw unexpectedStatus(endpoint, status);
    const parsed = answer.safeParse(parseJson(data));
    if (!parsed.success)
      throw new GatewayError(
        service,
        'unknown',
        'gave an answer that Pilotlight does not understand.',
      );
    return parsed.data;
  });
}

// Any web page answers 200, so success has to be said.
const accepted = z.object({ status: z.literal('accepted') });

export async function tell(
  endpoint: SignedEndpoint,
  message: Message & Record<string, unknown>,
) {
  await ask(endpoint, message, accepted);
}

export const ping = (endpoint: SignedEndpoint) =>
  tell(endpoint, { type: 'ping', id: randomUUID() });
