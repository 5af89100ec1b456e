import { isCustomersRecord, rulebook } from '@pilotlight/domain';
import { tableOf } from '../db/tables';
import type { Sql } from '../db/transaction';

// Tables are found in the database's own catalog, so that a new one cannot be missed.

const entityTables = rulebook.entities.map(tableOf);

/** Every table with rows of a shop: those of entities first, then those that hang on them. */
export async function shopTables(sql: Sql): Promise<string[]> {
  const { rows } = await sql.query<{ name: string }>(
    `select quote_ident(relname) as name
     from pg_class join pg_attribute on attrelid = pg_class.oid
     where relnamespace = 'public'::regnamespace and relkind = 'r' and attname = 'shop_id'
       and pg_has_role(relowner, 'usage')
     order by relname <> all ($1), relname`,
    [entityTables],
  );
  return rows.map(({ name }) => name);
}

/** Tables that are not synced and hang on a customer's records, such as payment links. */
export async function customerAttachments(sql: Sql) {
  const { rows } = await sql.query<{ table: string; column: string }>(
    `select conrelid::regclass::text as "table", quote_ident(attname) as "column"
     from pg_constraint join pg_attribute on attrelid = conrelid and attnum = any (conkey)
     where contype = 'f' and attname <> 'shop_id'
       and confrelid = any ($1::text[]::regclass[]) and conrelid <> all ($2::text[]::regclass[])`,
    [rulebook.entities.filter(isCustomersRecord).map(tableOf), entityTables],
  );
  return rows;
}
