import * as z from 'zod';
import { limits } from './limits';

// PostgreSQL can store neither a NUL nor half of a surrogate pair.
const unstorable = /[\0\ud800-\udfff]/u;

const isSensibleYear = (iso: string) => iso >= '1900' && iso < '3000';

const hasDecimals = (places: number) => (value: number) =>
  Number(value.toFixed(places)) === value;

export const textUpTo = (length: number) =>
  z
    .string()
    .max(length, { error: `Use at most ${length} characters.`, abort: true })
    .refine(
      value => !unstorable.test(value),
      'Remove the NUL or broken character.',
    )
    .trim();

/** Fits text that cannot be refused, such as a customer's reply, into a field. */
export function clipped(value: string, length: number): string {
  const short =
    value.length > length ? `${value.slice(0, length - 1)}…` : value;
  return short.split(unstorable).join('').trim();
}

export const id = z.guid('Expected a UUID.').toLowerCase();

/** A few words, possibly none. */
export const label = textUpTo(limits.nameLength);
export const name = label.min(1, 'Required.');
export const line = textUpTo(limits.lineLength);
export const text = textUpTo(limits.textLength);

export const email = textUpTo(254)
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address like pat@example.com.');

/** Lets a cleared form field mean "none". */
export const orBlank = <T extends z.ZodType<string, string>>(schema: T) =>
  z
    .string()
    .nullable()
    .transform(value => value?.trim() || null)
    .pipe(z.nullable<z.ZodType<string, string>>(schema));

/** A calendar day, `YYYY-MM-DD`. */
export const day = z.iso
  .date('Enter a real date.')
  .refine(isSensibleYear, 'Check the year.');

/** A moment, held in UTC to the millisecond so that two of them compare as text. */
export const instant = z.iso
  .datetime({ offset: true, error: 'Enter a real date and time.' })
  .refine(isSensibleYear, 'Check the year.')
  .transform(value =>
    /\.\d{3}Z$/.test(value) ? value : new Date(value).toISOString(),
  );

/** A time of day, `HH:mm`. */
export const clockTime = z.iso.time({ precision: -1, error: 'Enter a time.' });

export const signedCents = z
  .int({
    error: issue =>
      issue.input == null
        ? 'Enter an amount.'
        : 'Expected a whole number of cents.',
  })
  .min(-limits.cents, 'That amount is too large.')
  .max(limits.cents, 'That amount is too large.');
export const cents = signedCents.min(0, 'Cannot be negative.');
export const positiveCents = signedCents.min(1, 'Must be more than zero.');

export const count = z
  .int('Enter a whole number.')
  .min(0, 'Cannot be negative.')
  .max(limits.quantity, 'That is too many.');

export const quantity = z
  .number('Enter a number.')
  .positive('Must be more than zero.')
  .max(limits.quantity, 'That is too many.')
  .refine(hasDecimals(4), 'Use at most four decimals.');

export const percent = z
  .number('Enter a percentage.')
  .min(0, 'Cannot be negative.')
  .max(100, 'Cannot be over 100%.')
  .refine(hasDecimals(4), 'Use at most four decimals.');

export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** Cuts a list short before its entries are checked, so that one which is far too long is refused at once. */
export const listUpTo = <Entry extends z.ZodType>(
  most: number,
  list: z.ZodArray<Entry>,
  error?: string,
) =>
  z.preprocess(
    (value: z.input<Entry>[]) =>
      Array.isArray(value) ? value.slice(0, most + 1) : value,
    list.max(most, error),
  );

/** The input of an update: the row's id, and any of these fields. */
export const changesTo = <Shape extends z.ZodRawShape>(shape: Shape) =>
  z.object(shape).partial().extend({ id });

export const onlyId = z.object({ id });
