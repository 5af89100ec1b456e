import type { TestServer } from './server';

/** Every row that a running server holds, as JSON text by table. Waiting tasks and photos are among them. */
export async function everyTable({ services }: TestServer) {
  const column = async (text: string) =>
    (await services.database.pool.query({ text, rowMode: 'array' })).rows
      .flat()
      .sort();
  const tables: Record<string, string[]> = {};
  for (const table of await column(
    `select format('%I.%I', schemaname, tablename) from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  )) {
    tables[table.replace('public.', '')] = await column(
      `select to_jsonb(each_row)::text from only ${table} each_row`,
    );
  }
  return tables;
}

/** Each row, anywhere, that holds one of these values. */
export async function rowsHolding(server: TestServer, values: string[]) {
  return Object.entries(await everyTable(server)).flatMap(([table, rows]) =>
    rows
      .filter(row => values.some(value => row.includes(value)))
      .map(row => ({ table, row })),
  );
}
