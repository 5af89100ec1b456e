import type { Vocabulary } from '../importer';
import { anyOf } from '../layout';

export const addressRoles = [
  'houseNumber',
  'street',
  'unit',
  'city',
  'state',
  'zip',
  'country',
  'wholeAddress',
  'latitude',
  'longitude',
  'coordinates',
] as const;
export type AddressRole = (typeof addressRoles)[number];

export type CustomerRole =
  | AddressRole
  | 'name'
  | 'firstName'
  | 'middleName'
  | 'lastName'
  | 'suffix'
  | 'company'
  | 'contact'
  | 'phone'
  | 'email'
  | 'notes'
  | 'taxExempt'
  | 'archived'
  | 'reference';

const whose = '(customers?|cust|clients?|contact)?';
const number = '(number|num|nbr|no)s?';
const which =
  '(main|primary|secondary|second|nd|alt|alternate|additional|other|home|work|office|business|company|personal|day|daytime|evening|billing)?';
const phone = '(phone|telephone|tel|ph|mobile|cell|cellular)';
const place =
  '(customer|client|billing|billto|bill|mailing|shipping|shipto|ship|service|job|site|property|location|home|business|work|other|primary|main|physical){0,2}';
const address = '(add?ress?(es)?|addr)';
const ofAddress = (part: string) => ({
  many: true as const,
  headings: anyOf(`${place}${address}?(${part})`),
});

const personHeading = /^((full)?name|(primary)?contact(name|person)?)$/;

export const customerVocabulary: Vocabulary<CustomerRole> = {
  roles: {
    name: {
      label: 'Name',
      headings: anyOf(
        `${whose}displayname(as)?`,
        '(customers?|cust|clients?)(full)?(name)?|accountname',
        '(full)?names?|firstandlastname',
      ),
    },
    firstName: {
      label: 'First name',
      headings: anyOf(`${whose}(first(name)?|givenname|forename|fname)`),
    },
    middleName: {
      label: 'Middle name',
      headings: anyOf('middle(name|initial)?|mi'),
    },
    lastName: {
      label: 'Last name',
      headings: anyOf(`${whose}(last(name)?|familyname|surname|lname)`),
    },
    suffix: { label: 'Jr., Sr. or the like', headings: anyOf('(name)?suffix') },
    company: {
      label: 'Company',
      headings: anyOf(
        '(company|organi[sz]ation)(name)?|businessname',
        'business',
      ),
    },
    contact: { label: 'Contact person', headings: [] },
    phone: {
      label: 'Phone',
      many: true,
      headings: anyOf(
        `${whose}${which}${phone}{1,2}s?${which}(${number}|value)?`,
        `(home|work|office)(${number})?|contact${number}`,
      ),
    },
    email: {
      label: 'Email',
      many: true,
      headings: anyOf(`${whose}${which}e?mails?(${address}|value)?`),
    },
    street: {
      label: 'Street address',
      many: true,
      headings: anyOf(
        `${place}(${address}|street(name)?){1,2}(line)?|billto|shipto|(service|job)?(location|site)`,
      ),
    },
    houseNumber: {
      label: 'House number',
      ...ofAddress(`(house|street)${number}`),
    },
    unit: {
      label: 'Apartment or unit',
      ...ofAddress(
        `(apt|apartment|unit|suite|ste){1,3}(${number})?|extendedaddress|pobox`,
      ),
    },
    city: { label: 'City', ...ofAddress('(city|town){1,2}(state|st)?(zip)?') },
    state: {
      label: 'State',
      ...ofAddress('(state|province|region){1,3}|st|prov'),
    },
    zip: { label: 'ZIP code', ...ofAddress('(zip|postal|post){1,2}(code)?') },
    country: { label: 'Country', ...ofAddress('country(region)?') },
    wholeAddress: {
      label: 'Whole address',
      many: true,
      headings: anyOf(
        `${place}(${address}formatted|(full|formatted|complete)${address})`,
      ),
    },
    latitude: { label: 'Latitude', ...ofAddress('(gps|geo)?lat(itude)?') },
    longitude: {
      label: 'Longitude',
      ...ofAddress('(gps|geo)?(lng|lon|long|longitude)'),
    },
    coordinates: {
      label: 'Coordinates or map link',
      ...ofAddress(
        '(gps)?coord(inate)?s|gps|lat(itude)?(lng|lon|long|longitude)|map(pin|link)',
      ),
    },
    notes: {
      label: 'Notes',
      many: true,
      headings: anyOf(
        `${place}(${address}|internal|private)?(notes?|comments?|memo|remarks?)`,
      ),
    },
    taxExempt: { label: 'Tax exempt', headings: anyOf('(is)?(tax)?exempt') },
    archived: {
      label: 'Archived',
      headings: anyOf('(is)?(archived|inactive)'),
    },
    reference: {
      label: 'Customer number',
      headings: anyOf(
        `(customer|cust|client|account|acct)(id|${number})`,
        'id',
      ),
    },
  },
  needs: ['name', 'firstName', 'lastName', 'company', 'contact'],
  lack: 'No column of names was found. Choose it in the preview, or head it “Name”.',
  reconsider(code, role, all) {
    const isBesideSurname =
      all.includes('lastName') && !all.includes('firstName');
    if (code === 'name' && isBesideSurname) return 'firstName';
    return role ?? (personHeading.test(code) ? 'contact' : null);
  },
};
