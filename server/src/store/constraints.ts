import { conflict, invalid, Refusal } from '@pilotlight/domain';
import pg from 'pg';

/** Turns the database's objection to some data into a refusal. Any other error gives undefined. */
export function refusalFrom(error: unknown): Refusal | undefined {
  if (!(error instanceof pg.DatabaseError)) return undefined;
  if (error.code === '23505') {
    // PostgreSQL names a unique constraint table_column_key.
    const column = error.constraint?.match(
      `^${error.table}_(?:shop_id_)?(.+)_key$`,
    )?.[1];
    if (!column) return conflict('That record already exists.');
    const message = `That ${column.replaceAll('_', ' ')} is already in use.`;
    const field = column.replace(/_(.)/g, (_, letter: string) =>
      letter.toUpperCase(),
    );
    return new Refusal(409, 'taken', message, { [field]: message });
  }
  const isAboutData = /^(22|23|54)/.test(error.code ?? '');
  return isAboutData
    ? invalid(
        `That cannot be stored (${error.constraint ?? error.column ?? error.code}).`,
      )
    : undefined;
}
