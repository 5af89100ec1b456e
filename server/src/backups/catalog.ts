import type pg from 'pg';

export interface Column {
  name: string;
  type: string;
}

/**
 * Every table and its stored columns, from the database itself, so a new table cannot be missed.
 * Unlogged tables are left out: they hold only what a crash may lose.
 */
export async function readTables(client: pg.ClientBase) {
  const { rows } = await client.query<{ name: string; columns: Column[] }>(`
    SELECT relname AS name,
           json_agg(json_build_object('name', attname, 'type', format_type(atttypid, atttypmod))
                    ORDER BY attnum) AS columns
    FROM pg_class
    JOIN pg_attribute ON attrelid = pg_class.oid
    WHERE relnamespace = 'public'::regnamespace AND relkind = 'r' AND pg_has_role(relowner, 'USAGE')
      AND relpersistence = 'p' AND attnum > 0 AND NOT attisdropped AND attgenerated = ''
    GROUP BY relname
    ORDER BY relname`);
  return new Map(rows.map(table => [table.name, table.columns]));
}

export const isBinary = (column: Column) => column.type === 'bytea';

export const toText = (column: Column, value: string) =>
  isBinary(column) ? `encode(${value}, 'base64')` : `${value}::text`;

export const fromText = (column: Column, text: string) =>
  isBinary(column) ? `decode(${text}, 'base64')` : `(${text})::${column.type}`;
