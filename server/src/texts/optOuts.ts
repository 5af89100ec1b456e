import { changesOf, Conversation } from '@pilotlight/domain';
import { asShop, type Sql } from '../db/transaction';
import type { Written } from '../feature';
import type { Services } from '../services';

// Keyed, because there are few enough phone numbers to try them all.
const hashOf = ({ secrets }: Services, shopId: string, phone: string) =>
  secrets.sign('opt-outs', `${shopId} ${phone}`);

export async function whoOptedOut(
  services: Services,
  shopId: string,
  phone: string,
): Promise<Conversation['optedOutBy']> {
  const { rows } = await asShop(services.database, shopId, sql =>
    sql.query<Pick<Conversation, 'optedOutBy'>>(
      `select asked_by as "optedOutBy" from opt_outs where phone_hash = $1 order by asked_by = 'customer' desc`,
      [hashOf(services, shopId, phone)],
    ),
  );
  return rows[0]?.optedOutBy ?? null;
}

/** For a START, which counts even when the conversation that held the STOP has been erased. */
export async function forgetOptOut(
  sql: Sql,
  services: Services,
  shopId: string,
  phone: string,
) {
  await sql.query(
    'delete from opt_outs where shop_id = $1 and phone_hash = $2',
    [shopId, hashOf(services, shopId, phone)],
  );
}

export async function rememberOptOuts({
  sql,
  shopId,
  changes,
  services,
}: Written) {
  for (const { before, after } of changesOf(Conversation, changes)) {
    const was = before?.optedOutBy ?? null;
    if (!after || after.optedOutBy === was) continue;
    await sql.query(
      after.optedOutBy
        ? 'insert into opt_outs (shop_id, phone_hash, asked_by) values ($1, $2, $3) on conflict do nothing'
        : 'delete from opt_outs where (shop_id, phone_hash, asked_by) = ($1, $2, $3)',
      [shopId, hashOf(services, shopId, after.phone), after.optedOutBy ?? was],
    );
  }
}
