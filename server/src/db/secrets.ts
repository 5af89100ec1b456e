import { createHmac, randomBytes } from 'node:crypto';
import type { Database } from './pool';

export interface Secrets {
  /** A 256-bit key that is used for one purpose only. */
  keyFor(purpose: string): Buffer;
  /** A value that only this server can work out from `text`. */
  sign(purpose: string, text: string): string;
}

/** The first process to start makes the root key, and every other one reads it. */
export async function loadSecrets({ pool }: Database): Promise<Secrets> {
  const { rows } = await pool.query<{ value: Buffer }>(
    `insert into secrets (name, value) values ('root', $1)
     on conflict (name) do update set name = excluded.name
     returning value`,
    [randomBytes(32)],
  );
  const root = Buffer.concat(rows.map(row => row.value));
  const keyFor = (purpose: string) =>
    createHmac('sha256', root).update(purpose).digest();
  return {
    keyFor,
    sign: (purpose, text) =>
      createHmac('sha256', keyFor(purpose)).update(text).digest('base64url'),
  };
}
