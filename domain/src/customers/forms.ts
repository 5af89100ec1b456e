import * as z from 'zod';
import { field, isPresent } from '../core';
import { phoneNumber } from '../phones';
import { addressFields, applianceFields, customerFields } from './entities';
import { addCustomer } from './rules';

/** The little that is asked of someone who is waiting on the line. */
export const contactInput = z.object({
  name: customerFields.name,
  phone: field.orBlank(phoneNumber),
  email: customerFields.email,
});

export const addContact = (
  id: string,
  { name, phone, email }: z.output<typeof contactInput>,
) => addCustomer.with({ id, name, email, phones: phone ? [phone] : [] });

export const customerInput = z
  .object(customerFields)
  .omit({ archived: true })
  .extend({
    phones: z
      .array(contactInput.shape.phone)
      .transform(phones => phones.filter(isPresent)),
  });

export const addressInput = z.object(addressFields);

export const applianceInput = z
  .object(applianceFields)
  .omit({ addressId: true });

export const blankAddress = { line: '', lat: null, lng: null };
export const blankAppliance = { type: '', brand: '', model: '', serial: null };
