import { Job, type Entity } from '@pilotlight/domain';
import { columnOf, tableOf } from '../db/tables';
import { parentOf } from '../store';

/**
 * A condition that leads by index from a person's jobs to their rows of an entity, if they get
 * those through jobs. It hides nothing: without it, the row policy would sift the whole shop's.
 */
export function throughOwnJobs(entity: Entity): string | undefined {
  // The directory's policies find their rows by index themselves.
  if (entity.directory) return 'true';
  const inSight = 'any (array(select jobs_in_sight()))';
  if (entity === Job) return `id = ${inSight}`;

  const [field, parent] = parentOf(entity) ?? [];
  if (!field || !parent) return undefined;
  if (parent === Job) return `${columnOf(field)} = ${inSight}`;
  const ownParents = throughOwnJobs(parent);
  return (
    ownParents &&
    `${columnOf(field)} = any (array(select id from ${tableOf(parent)} where ${ownParents}))`
  );
}
