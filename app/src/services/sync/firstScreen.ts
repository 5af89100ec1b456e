import {
  addDays,
  distinct,
  isPresent,
  Job,
  valueOf,
  Visit,
  type Entity,
  type Rows,
  type RowsByEntity,
} from '@pilotlight/domain';

/** The board and My Day can be drawn without these, which are most of a shop. */
export const canWait = (entity: Entity) =>
  !!entity.directory || (!!entity.travelsWith && entity !== Visit);

/** The customers, addresses and appliances that the board and My Day show on opening. */
export function directoryForFirstScreen(rows: Rows): RowsByEntity {
  const since = addDays(new Date().toISOString().slice(0, 10), -2);
  const jobs = rows
    .all(Job)
    .filter(job => (Job.settledOn?.(job) ?? since) >= since);
  const directory: RowsByEntity = {};
  for (const [field, entity] of Job.links) {
    if (!entity.directory) continue;
    const linked = distinct(
      jobs.map(job => rows.find(entity, valueOf(job, field) as string | null)),
    ).filter(isPresent);
    directory[entity.name] = (directory[entity.name] ?? []).concat(linked);
  }
  return directory;
}
