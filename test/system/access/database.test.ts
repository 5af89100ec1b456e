import { rulebook } from '@pilotlight/domain';
import { snakeCase, tableOf } from '../../../server/src/db/tables';
import { asPerson, asShop, valuesOf } from '../../../server/src/db/transaction';
import { fullShopForThisFile } from '../../support/fullShop';
import { signUpShop } from '../../support/shop';
import {
  serverTables,
  smallTables,
  technicianAmounts,
  technicianTables,
} from './openings';
import { expectNone, personas, withEverything } from './personas';

const full = fullShopForThisFile();

const database = () => full.server.services.database;
const column = async (text: string, values = []): Promise<string[]> =>
  (await database().pool.query({ text, values, rowMode: 'array' })).rows.flat();

const ourTables = `pg_class t where relnamespace = 'public'::regnamespace and relkind in ('r', 'p', 'v', 'm')`;
const shopTables = () =>
  column(`select relname from ${ourTables} and relname <> all ($1)`, [
    serverTables,
  ]);
const counts = (sql, tables: string[], where = '') =>
  valuesOf<number>(
    sql,
    tables.map(table => `select count(*)::int from ${table} ${where}`),
  );

const asTech = (rights, work, withOlderJobs = true) =>
  asPerson<any>(
    database(),
    { ...rights, id: full.tech.id, shopId: full.shop.id },
    work,
    { withOlderJobs },
  );

it('has a row of every entity to test with', async () => {
  const stored = await full.stored();
  expectNone(
    Object.keys(stored).filter(name => stored[name].length === 0),
    'Add one of each of these to test/support/fullShop:',
  );
});

it('has row security and a policy on every table, and confines each to one shop', async () => {
  expectNone(
    await column(
      `select relname from ${ourTables} and not (relrowsecurity and exists (
         select from pg_policy where polrelid = t.oid
           and (relname = any ($1) or (polname = 'one_shop' and not polpermissive))))`,
      [serverTables],
    ),
    'End these tables’ migrations with `call secure(…)` or `call store_entity(…)`:',
  );
});

it('runs under roles that cannot get around row security', async () => {
  const roles = ['pilotlight_shop', 'pilotlight_person', 'pilotlight_overseer'];
  expect(
    await column(
      `select rolname from pg_roles r where rolname = any ($1) and not (rolsuper or rolbypassrls or rolcanlogin)
         and not exists (select from ${ourTables} and pg_has_role(r.oid, relowner, 'member'))`,
      [roles],
    ),
  ).toHaveLength(roles.length);
  expectNone(
    await column(
      `select relname from ${ourTables} and has_table_privilege('pilotlight_overseer', t.oid, 'insert, update, delete, truncate')`,
    ),
    'A person’s role only reads. Revoke its writes on:',
  );
  expectNone(
    await column(
      `select proname from pg_proc where pronamespace = 'public'::regnamespace and prosecdef
         and coalesce(proconfig::text, '') not like '%search_path%'`,
    ),
    'These run as the tables’ owner, so give each `set search_path = public, pg_temp`:',
  );
});

it('stores each entity in exactly the columns that it declares', async () => {
  for (const entity of rulebook.entities) {
    const table = tableOf(entity);
    const columns = await column(
      `select attname from pg_attribute where attrelid = $1::regclass and attnum > 0 and not attisdropped and attgenerated = ''`,
      [table],
    );
    const declared = [
      ...entity.fields.map(snakeCase),
      'shop_id',
      'seq',
      'stamps',
      'settled_at',
    ];
    expect({ [table]: new Set(columns) }).toEqual({
      [table]: new Set(declared),
    });
  }
});

it('has no index that the planner could take for a growing table’s primary key', async () => {
  expectNone(
    await column(
      `select pg_get_indexdef(indexrelid) from pg_index i
       join pg_attribute on (attrelid, attnum) = (indrelid, indkey[0])
       where attname = 'shop_id' and not indisprimary and indpred is null and indrelid::regclass::text <> all ($1)`,
      [smallTables],
    ),
    'Give these a WHERE, or start them with another column than shop_id:',
  );
});

it('gives each role and switch the rows that the entity’s `reach` promises', async () => {
  const tables = rulebook.entities.map(tableOf);
  const totals = await asShop(database(), full.shop.id, sql =>
    counts(sql, tables),
  );
  const faults = [];
  const neverLimited = new Set(
    rulebook.entities.filter(entity =>
      personas.some(one => entity.reach(one) === 'some'),
    ),
  );
  for (const persona of personas) {
    const seen = await asTech(persona, sql => counts(sql, tables));
    rulebook.entities.forEach((entity, index) => {
      const reach = entity.reach(persona);
      if (reach === 'some' && seen[index] < totals[index])
        neverLimited.delete(entity);
      if (
        reach !== 'some' &&
        seen[index] !== (reach === 'all' ? totals[index] : 0)
      )
        faults.push(
          `${entity.name} is '${reach}' for ${persona.title}, who gets ${seen[index]} of ${totals[index]}`,
        );
    });
  }
  expectNone(faults, 'Make `reach` and the table’s policy agree:');
  expectNone(
    [...neverLimited].map(entity => entity.name),
    'These promise `some` rows and gave all. Fix the policy, or add a colleague’s row to test/support/fullShop:',
  );
});

it('answers a technician’s SELECT * on any finance table with no row, whatever is switched on', async () => {
  const closed = (await shopTables()).filter(
    table => !technicianTables.includes(table),
  );
  expect(closed).toEqual(
    expect.arrayContaining([
      'payments',
      'refunds',
      'wages',
      'history',
      'receipts',
      'passwords',
    ]),
  );
  const faults = [];
  for (const withOlderJobs of [false, true]) {
    for (const table of closed) {
      const { rows } = await asTech(
        withEverything('tech'),
        sql => sql.query(`select * from ${table}`),
        withOlderJobs,
      );
      if (rows.length > 0) faults.push(table);
    }
  }
  expectNone(
    faults,
    'Close these to technicians or, if they hold no finance data, list them in test/system/access/openings.ts:',
  );
  for (const table of serverTables)
    await expect(
      asTech(personas[0], sql => sql.query(`select * from ${table}`)),
    ).rejects.toThrow('permission denied');
});

it('keeps every amount but selling prices out of the tables that technicians read', async () => {
  const amounts = await column(
    `select table_name || '.' || column_name from information_schema.columns
     where table_schema = 'public' and table_name = any ($1) and column_name ~ 'cents|cost|wage|commission'`,
    [technicianTables],
  );
  expectNone(
    amounts.filter(amount => !technicianAmounts.includes(amount)),
    'Move these to an entity of their own or, if they are selling prices, list them in test/system/access/openings.ts:',
  );
});

it('shows another shop no row, even to a query with no WHERE of its own', async () => {
  const { owner, id } = await signUpShop(full.server);
  const tables = await shopTables();
  const foreign = sql => counts(sql, tables, `where shop_id <> '${id}'`);
  for (const seen of [
    await asShop(database(), id, foreign),
    await asPerson(database(), owner.user, foreign),
  ])
    expectNone(
      tables.filter((_, index) => seen[index] > 0),
      'These show another shop’s rows:',
    );
});
