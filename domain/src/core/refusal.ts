import type * as z from 'zod';
import { can, permissionTable, type Actor, type Permission } from '../access';

export interface Problem {
  code: string;
  message: string;
  fields?: Record<string, string>;
}

/** A "no" that a person can read and act on. The status is its HTTP status. */
export class Refusal extends Error implements Problem {
  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
    readonly fields?: Record<string, string>,
  ) {
    super(message);
  }

  toJSON(): Problem {
    return { code: this.code, message: this.message, fields: this.fields };
  }
}

export const invalid = (message: string, field?: string) =>
  new Refusal(
    400,
    'invalid',
    message,
    field ? { [field]: message } : undefined,
  );

export const forbidden = (message: string) =>
  new Refusal(403, 'forbidden', message);

export const notFound = (noun: string) =>
  new Refusal(404, 'not_found', `That ${noun} was not found.`);

export const conflict = (message: string) =>
  new Refusal(409, 'conflict', message);

export function demand(actor: Actor, permission: Permission): void {
  if (!can(actor, permission)) {
    throw forbidden(
      `This needs the permission “${permissionTable[permission].label}”.`,
    );
  }
}

const mostIssuesNamed = 5;

const sayRequired: z.core.$ZodErrorMap = issue =>
  issue.input === undefined ? 'Required.' : undefined;

/** Parses input, or refuses it with the name of each field at fault. */
export function checked<T>(schema: z.ZodType<T>, input: unknown): T {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  // Options slow every parse down, so only a failure is parsed with them.
  const { error = result.error } = schema.safeParse(input, {
    error: sayRequired,
  });
  const faults = error.issues
    .slice(0, mostIssuesNamed)
    .map(issue => [issue.path.join('.'), issue.message] as const);
  const message = faults
    .map(([path, fault]) => (path ? `${path}: ${fault}` : fault))
    .join(' ');
  throw new Refusal(400, 'invalid', message, Object.fromEntries(faults));
}
