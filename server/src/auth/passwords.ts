import { randomUUID } from 'node:crypto';
import { hash, verify } from '@node-rs/argon2';
import type { User } from '@pilotlight/domain';
import pLimit from 'p-limit';
import type { Sql } from '../db/transaction';
import { cancelCodes } from './codes';

/** Each hash takes 19 MB, and one of the four threads that compression and files also need. */
const inTurn = pLimit(1);

let decoy: Promise<string> | undefined;

/** Argon2id. Keyboards differ in how they compose accents, so the text is normalised first. */
export const hashPassword = (password: string) =>
  inTurn(() => hash(password.normalize('NFKC')));

/** Takes as long when there is no hash, so that timing does not tell which emails exist. */
export async function isPassword(
  password: string,
  storedHash: string | null | undefined,
): Promise<boolean> {
  decoy ??= hashPassword(randomUUID());
  const known = storedHash ?? (await decoy);
  return inTurn(() => verify(known, password.normalize('NFKC')));
}

export async function storePassword(
  sql: Sql,
  user: Pick<User, 'id' | 'shopId'>,
  passwordHash: string,
) {
  await sql.query(
    `insert into passwords (shop_id, user_id, hash) values ($1, $2, $3)
     on conflict (shop_id, user_id) do update set hash = excluded.hash`,
    [user.shopId, user.id, passwordHash],
  );
}

/**
 * Ends every other way in: the person's codes, and their devices but for the one named.
 * After the commit, wake the shop, so that those devices' held pulls end at once.
 */
export async function replacePassword(
  sql: Sql,
  user: Pick<User, 'id' | 'shopId'>,
  passwordHash: string,
  keptSessionId: string | null = null,
) {
  await storePassword(sql, user, passwordHash);
  await cancelCodes(sql, user);
  await sql.query(
    'delete from sessions where shop_id = $1 and user_id = $2 and id is distinct from $3',
    [user.shopId, user.id, keptSessionId],
  );
}
