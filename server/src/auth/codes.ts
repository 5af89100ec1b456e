import { randomInt } from 'node:crypto';
import {
  codeTerms,
  formatCode,
  msPerMinute,
  User,
  type CodePurpose,
} from '@pilotlight/domain';
import type { Secrets } from '../db/secrets';
import { columnsOf } from '../db/tables';
import type { Sql } from '../db/transaction';

// A code is read out and typed on a phone, so no two of these look alike.
const alphabet = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const randomCode = (length: number) =>
  Array.from({ length }, () =>
    alphabet.charAt(randomInt(alphabet.length)),
  ).join('');

export interface Code {
  purpose: CodePurpose;
  code: string;
  /** Part of a reset code, so that one guess cannot be tried on every account at once. */
  email?: string | null;
}

const hashOf = (secrets: Secrets, { purpose, code, email }: Code) =>
  secrets.sign(
    `${purpose} codes`,
    purpose === 'reset' ? `${code} ${email}` : code,
  );

export async function issueCode(
  sql: Sql,
  secrets: Secrets,
  user: User,
  purpose: CodePurpose,
) {
  const { length, minutes } = codeTerms[purpose];
  const code = randomCode(length);
  const expiresAt = new Date(Date.now() + minutes * msPerMinute).toISOString();
  const codeHash = hashOf(secrets, { purpose, code, email: user.email });
  await sql.query(
    `insert into sign_in_codes (shop_id, user_id, purpose, code_hash, expires_at)
     values ($1, $2, $3, $4, $5)`,
    [user.shopId, user.id, purpose, codeHash, expiresAt],
  );
  return { code: formatCode(code), codeHash, expiresAt };
}

/** Whose code this is, while it works. It locks the code, so that two people cannot both spend it. */
export async function holderOf(
  sql: Sql,
  secrets: Secrets,
  code: Code,
): Promise<User | undefined> {
  const { rows } = await sql.query<User>(
    `select ${columnsOf(User, 'u')}
     from sign_in_codes c join users u on (u.shop_id, u.id) = (c.shop_id, c.user_id)
     where c.code_hash = $1 and c.expires_at > now() and u.active
     for update of c`,
    [hashOf(secrets, code)],
  );
  return rows[0];
}

export async function cancelCodes(sql: Sql, user: Pick<User, 'id' | 'shopId'>) {
  await sql.query(
    'delete from sign_in_codes where shop_id = $1 and user_id = $2',
    [user.shopId, user.id],
  );
}
