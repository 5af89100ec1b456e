import { distinct, sortedBy, type Rows } from '../core';
import { plainCode, plainWords } from '../words';
import { searchTerms, type CustomerDirectory } from './directory';
import { Address, Appliance, type Customer } from './entities';
import {
  addressSpellings,
  isSameAddress,
  isSameName,
  nationalDigits,
} from './spelling';

const shortestSerialPart = 4;

/** The phone, address and appliance by which a search found a customer, where it was not by name. */
export function searchHits(rows: Rows, customer: Customer, query: string) {
  const name = plainWords(customer.name).join(' ');
  const terms = searchTerms(query).filter(term => !name.includes(term));
  if (terms.length === 0) return {};
  const code = terms.join('');
  const phone = customer.phones.find(number =>
    plainCode(number).includes(code),
  );
  if (phone) return { phone };
  const address = rows
    .where(Address, 'customerId', customer.id)
    .find(({ line }) =>
      terms.every(term => addressSpellings(line).join(' ').includes(term)),
    );
  if (address || code.length < shortestSerialPart) return { address };
  const appliance = rows
    .where(Appliance, 'customerId', customer.id)
    .find(({ serial }) => plainCode(serial).includes(code));
  return { appliance, address: rows.find(Address, appliance?.addressId) };
}

/** Reads a search that found nobody as the start of a new customer, so that it is not typed twice. */
export function detailsInSearch(query: string) {
  const typed = query.trim();
  const blank = { name: '', phone: '', line: '' };
  if (!/\d/.test(typed)) {
    // A search box does not capitalize.
    const name =
      typed === typed.toLowerCase()
        ? typed.replace(/(^|[\s-])\S/g, start => start.toUpperCase())
        : typed;
    return { ...blank, name };
  }
  if (!/\p{L}/u.test(typed)) return { ...blank, phone: typed };
  return /^\d+\s/.test(typed) ? { ...blank, line: typed } : blank;
}

export interface ContactDetails {
  name: string;
  phones: readonly string[];
  lines: readonly string[];
}

export interface Lookalike {
  customer: Customer;
  shares: ('phone number' | 'address' | 'name')[];
}

export const contactDetailsOf = (
  rows: Rows,
  { id, name, phones }: Customer,
): ContactDetails => ({
  name,
  phones,
  lines: rows.where(Address, 'customerId', id).map(address => address.line),
});

/** The customers who may be the person with these details, the likeliest first. */
export function findLookalikes(
  rows: Rows,
  directory: CustomerDirectory,
  details: ContactDetails,
): Lookalike[] {
  // A first name, half a number or a street alone is shared by too many to mean anything.
  const phones = details.phones
    .map(nationalDigits)
    .filter(digits => digits.length >= 7);
  const lines = details.lines.filter(line => plainWords(line).length >= 3);
  const names = plainWords(details.name).length >= 2 ? [details.name] : [];
  const candidates = [
    ...phones.flatMap(digits => directory.search(digits)),
    ...[...names, ...lines].flatMap(text =>
      directory.withWords(plainWords(text).slice(0, 3)),
    ),
  ];

  const lookalikes = distinct(candidates).map(customer => {
    const theirs = contactDetailsOf(rows, customer);
    const shares: Lookalike['shares'] = [];
    if (theirs.phones.some(phone => phones.includes(nationalDigits(phone))))
      shares.push('phone number');
    if (
      theirs.lines.some(known => lines.some(line => isSameAddress(line, known)))
    )
      shares.push('address');
    if (names.some(name => isSameName(name, theirs.name))) shares.push('name');
    return { customer, shares };
  });
  return sortedBy(
    lookalikes.filter(({ shares }) => shares.length > 0),
    ({ shares }) => (shares.includes('phone number') ? 0 : 1),
    ({ shares }) => -shares.length,
    ({ customer }) => customer.createdAt,
  );
}
