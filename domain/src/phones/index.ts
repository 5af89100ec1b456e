import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { field } from '../core';

const international = /^\+[1-9]\d{9,14}$/;
/** Nearly every number is typed and stored like this, and the library takes a hundred times as long over it. */
const tenDigits = /^\(?[2-9]\d{2}\)?[ .-]?\d{3}[ .-]?\d{4}$/;
const northAmerican = /^\+1([2-9]\d{2})(\d{3})(\d{4})$/;

/** The number in E.164, or null when it could not be dialled from anywhere. */
export function dialableNumber(typed: string): string | null {
  if (international.test(typed)) return typed;
  if (tenDigits.test(typed)) return `+1${typed.replace(/\D/g, '')}`;
  const parsed = parsePhoneNumberFromString(typed, 'US');
  return parsed?.isPossible() && !parsed.ext ? parsed.number : null;
}

export function formatPhone(phone: string): string {
  if (northAmerican.test(phone))
    return phone.replace(northAmerican, '($1) $2-$3');
  const parsed = international.test(phone)
    ? parsePhoneNumberFromString(phone)
    : undefined;
  if (!parsed) return phone;
  return parsed.countryCallingCode === '1'
    ? parsed.formatNational()
    : parsed.formatInternational();
}

/** A local number, or one with an extension, is kept as it was typed. */
export const phoneNumber = field
  .textUpTo(40)
  .refine(
    typed => typed.replace(/\D/g, '').length >= 7,
    'Enter a phone number with its area code.',
  )
  .overwrite(typed => dialableNumber(typed) ?? typed);
