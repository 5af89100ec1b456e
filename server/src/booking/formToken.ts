import { randomUUID } from 'node:crypto';
import { jwtVerify, SignJWT } from 'jose';
import type { Secrets } from '../db/secrets';

const keyOf = (secrets: Secrets) => secrets.keyFor('booking form');

/** Shows that a form came from this shop's page, and lately. No two are alike. */
export const newFormToken = (secrets: Secrets, shopId: string) =>
  new SignJWT()
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(shopId)
    .setJti(randomUUID())
    .setExpirationTime('1 day')
    .sign(keyOf(secrets));

export const isFormToken = (secrets: Secrets, shopId: string, token: string) =>
  jwtVerify(token, keyOf(secrets), {
    algorithms: ['HS256'],
    subject: shopId,
  }).then(
    () => true,
    () => false,
  );
