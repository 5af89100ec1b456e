import { randomUUID } from 'node:crypto';
import { addDays, rulebook, type Intent } from '@pilotlight/domain';
import { tableOf } from '../../../server/src/db/tables';
import type { Route } from '../../../server/src/http/route';
import { picture } from '../../support/pictures';

// Requests and outbox items aimed at a shop's real rows. They are worked out
// from the schemas, so a new route or rule is tried without anyone listing it.

/** Rows by entity. A field named `jobId` draws on `job`, and a bare `id` on the empty name or else on all. */
type Stored = Record<string, any[]>;

export const nameOf = ({ method, path }: Route) =>
  `${method.toUpperCase()} ${path}`;

const now = new Date().toISOString();
const today = now.slice(0, 10);
const byName = {
  from: addDays(today, -6),
  to: addDays(today, 1),
  wait: 0,
  limit: 100,
  since: '',
  search: '',
};
const anyOf = [
  today,
  now,
  1,
  'Some words',
  'pat@example.com',
  '+16145550199',
  [],
  {},
];

const accepts = (schema, value) => schema.safeParse(value).success;

function choicesOf(schema): unknown[] {
  const { type, innerType, entries, values } = schema.def;
  if (innerType) return choicesOf(innerType);
  if (type === 'boolean') return [true, false];
  return type === 'enum' ? Object.values(entries) : (values ?? []);
}

const isId = (name: string) => /^(id|value)$|Id$/.test(name);

function valuesFor(name: string, schema, stored: Stored): unknown[] {
  if (isId(name))
    return (stored[name.slice(0, -2)] ?? Object.values(stored).flat()).map(
      row => row.id,
    );
  if (choicesOf(schema).length > 0) return choicesOf(schema);
  return [...(name in byName ? [byName[name]] : []), ...anyOf]
    .filter(value => accepts(schema, value))
    .slice(0, 1);
}

const shapeOf = (schema): Record<string, any> =>
  schema?.shape ??
  (schema ? shapeOf(schema.def.in ?? schema.def.options?.[0]) : {});

/** Every combination of the values that the fields take. Optional ids are tried one at a time. */
function inputsFor(schema, stored: Stored): Record<string, any>[] {
  const fields = Object.entries(shapeOf(schema));
  const isExtra = ([name, field]) =>
    accepts(field, undefined) && !(name in byName);
  const vary = (inputs, [name, field]) =>
    inputs.flatMap(input =>
      valuesFor(name, field, stored).map(value => ({
        ...input,
        [name]: value,
      })),
    );
  const bare = fields.filter(field => !isExtra(field)).reduce(vary, [{}]);
  return [
    ...bare,
    ...fields.filter(isExtra).flatMap(field => vary(bare.slice(0, 1), field)),
  ];
}

const recordSearches = (stored: Stored) =>
  rulebook.entities.flatMap(({ name, links }) =>
    ['id', ...links.map(([field]) => field)].flatMap(field =>
      stored[name]
        .filter(row => row[field])
        .map(row => `/records/${name}?field=${field}&value=${row[field]}`),
    ),
  );

function pathsFor(route: Route, stored: Stored): string[] {
  if (route.path === '/records/:entity') return recordSearches(stored);
  const subject = rulebook.entities.find(entity =>
    route.path.startsWith(`/${tableOf(entity).replaceAll('_', '-')}/:id`),
  );
  return inputsFor(
    route.params,
    subject ? { ...stored, '': stored[subject.name] } : stored,
  ).flatMap(params =>
    inputsFor(route.query, stored).map(
      query =>
        `${route.path.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`,
    ),
  );
}

export const namesARecord = ({ params, body }: Route) =>
  Object.keys({ ...shapeOf(params), ...shapeOf(body) }).some(name =>
    name.endsWith('Id'),
  ) || 'id' in shapeOf(params);

export function requestsTo(route: Route, stored: Stored) {
  // A body's own id names something new, such as a card attempt.
  const bodies = inputsFor(route.body, {
    ...stored,
    '': [{ id: randomUUID() }],
  });
  const aimed = 'id' in shapeOf(route.params) ? bodies.slice(0, 2) : bodies;
  return [...new Set(pathsFor(route, stored))].flatMap(path =>
    aimed.map(body => ({
      method: route.method.toUpperCase(),
      path,
      body: route.method === 'get' ? undefined : route.bytes ? picture() : body,
    })),
  );
}

/** For each stored row: make another like it, change each of its fields, and delete it. */
export function writesTo(stored: Stored): Intent[] {
  return rulebook.rules.flatMap(rule =>
    stored[rule.entity.name].flatMap(row => {
      const fields = Object.entries(shapeOf(rule.input)).filter(
        ([name]) => name !== 'id',
      );
      if (rule.op === 'delete') return rule.with({ id: row.id });
      if (rule.op === 'create') {
        const alike = fields.map(([name, field]) => [
          name,
          [row[name], undefined, ...valuesFor(name, field, stored)].find(
            value => accepts(field, value),
          ),
        ]);
        return rule.with({ ...Object.fromEntries(alike), id: randomUUID() });
      }
      return fields.flatMap(([name, field]) =>
        valuesFor(name, field, stored)
          .slice(0, 8)
          .map(value => rule.with({ id: row.id, [name]: value })),
      );
    }),
  );
}
