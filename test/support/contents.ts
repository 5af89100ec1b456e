import { connectTo } from './database';

/** Every row, key and policy, read without the backup's code, in a form that can be compared. */
export async function contentsOf(env: Record<string, string>) {
  const { pool, close } = await connectTo(env);
  const column = async (text: string) =>
    (await pool.query({ text, rowMode: 'array' })).rows.flat().sort();
  const contents: Record<string, string[]> = {
    migrations: await column('select name from migrations.applied'),
    foreignKeys: await column(
      `select conname || condeferred from pg_constraint where contype = 'f' and connamespace = 'public'::regnamespace`,
    ),
    policies: await column('select tablename || policyname from pg_policies'),
  };
  for (const table of await column(
    `select tablename from pg_tables where schemaname = 'public' and tablename <> 'rate_limits'`,
  )) {
    contents[table] = await column(
      `select to_jsonb(each_row)::text from "${table}" each_row`,
    );
  }
  await close();
  return contents;
}
