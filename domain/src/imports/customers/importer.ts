import { derivedId, distinct, limits, perform } from '../../core';
import { addAddress, addCustomer, Customer, mostPhones } from '../../customers';
import { formatPhone } from '../../phones';
import { formatCoordinates, pointOf } from '../../route';
import type { Importer } from '../importer';
import type { Place } from './addresses';
import { customerVocabulary, type CustomerRole } from './columns';
import { CustomerRegister, type CustomerIdentity } from './identity';
import { customerReader, type CustomerDraft } from './row';

function combine(first: CustomerDraft, later: CustomerDraft) {
  const email = first.email ?? later.email;
  const phones = distinct([...first.phones, ...later.phones]);
  const otherEmail =
    later.email && later.email !== email ? `Email: ${later.email}` : '';
  const noted = new Set(first.notes.split('\n'));
  const news = [...later.notes.split('\n'), otherEmail].filter(
    line => !noted.has(line),
  );
  const notes = [first.notes, ...news].filter(Boolean).join('\n');
  if (phones.length > mostPhones || notes.length > limits.textLength) {
    return {
      problem: `Earlier rows already give ${first.name} all the numbers or notes that fit.`,
    };
  }
  const refusal = first.places.add(later.places.all);
  if (refusal) return refusal;
  Object.assign(first, { email, phones, notes });
  first.taxExempt ||= later.taxExempt;
  first.archived &&= later.archived;
  return undefined;
}

function placeInWords(place: Place): string {
  const point = pointOf(place);
  return point ? `${place.line} (${formatCoordinates(point)})` : place.line;
}

export const customerImporter: Importer<
  CustomerRole,
  CustomerIdentity,
  CustomerDraft
> = {
  vocabulary: customerVocabulary,
  readerFor: customerReader,
  newRegister: () => new CustomerRegister(),
  combine,
  keyOf: ({ name, phones, email, lines, notes, reference }) =>
    JSON.stringify([name, phones, email, lines, notes, reference]),
  alreadyThere: ({ name }) => `${name} is already a customer.`,

  describe: ({ name, phones, email, places, notes, taxExempt, archived }) => ({
    title: name,
    details: [
      phones.map(formatPhone).join(', '),
      email ?? '',
      ...places.all.map(placeInWords),
      taxExempt ? 'Tax exempt' : '',
      archived ? 'Archived' : '',
      notes,
    ].filter(Boolean),
  }),

  add(change, id, draft) {
    if (change.find(Customer, id)) return false;
    perform(change, addCustomer, { ...draft, id });
    draft.places.all.forEach((place, index) =>
      perform(change, addAddress, {
        ...place,
        id: derivedId(id, `address ${index}`),
        customerId: id,
      }),
    );
    return true;
  },
};
