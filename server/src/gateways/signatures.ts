import { createHmac, timingSafeEqual } from 'node:crypto';
import type { IncomingHttpHeaders } from 'node:http';

const toleranceSeconds = 300;

const signatureOf = (secret: string, timestamp: string, body: Buffer) =>
  `v1=${createHmac('sha256', secret).update(`${timestamp}.`).update(body).digest('hex')}`;

export function signatureHeaders(secret: string, body: Buffer) {
  const timestamp = String(Math.floor(Date.now() / 1000));
  return {
    'Pilotlight-Timestamp': timestamp,
    'Pilotlight-Signature': signatureOf(secret, timestamp, body),
  };
}

export function isSignedWith(
  secret: string,
  headers: IncomingHttpHeaders,
  body: Buffer,
): boolean {
  const timestamp = String(headers['pilotlight-timestamp']);
  const given = Buffer.from(String(headers['pilotlight-signature']));
  const expected = Buffer.from(signatureOf(secret, timestamp, body));
  return (
    Math.abs(Date.now() / 1000 - Number(timestamp)) <= toleranceSeconds &&
    given.length === expected.length &&
    timingSafeEqual(given, expected)
  );
}
