import {
  addAddress,
  addContact,
  contactInput,
  Customer,
  detailsInSearch,
  field,
} from '@pilotlight/domain';
import { FormProvider } from 'react-hook-form';
import * as z from 'zod';
import { currentRows, newId, save } from '../../../services/sync';
import { FormSheet, TextField, useDraftForm } from '../../../shared/components';
import { addressWords } from './AddressSheet';
import { ContactFields } from './ContactFields';
import { DuplicateWarning } from './DuplicateWarning';

const schema = z.object({
  customer: contactInput,
  address: z.object({ line: field.line }),
});

interface Props {
  /** The search that found nobody. */
  query: string;
  /** Gets the new customer, or the known one who was chosen instead. */
  onDone: (customer: Customer) => unknown;
  onClose: () => void;
}

export function NewCustomerSheet({ query, onDone, onClose }: Props) {
  const { name, phone, line } = detailsInSearch(query);
  const form = useDraftForm({
    schema,
    defaultValues: { customer: { name, phone, email: '' }, address: { line } },
  });

  const add = form.submit(async ({ customer, address }) => {
    const customerId = newId();
    const addresses = address.line
      ? [addAddress.with({ id: newId(), customerId, ...address })]
      : [];
    await save(addContact(customerId, customer), ...addresses);
    const added = currentRows().find(Customer, customerId);
    if (added) await onDone(added);
  });

  return (
    <FormSheet
      title="New customer"
      form={form}
      submitLabel="Add customer"
      onSubmit={add}
      onClose={onClose}
    >
      <FormProvider {...form}>
        <ContactFields>
          <DuplicateWarning onUse={onDone} />
          <TextField
            control={form.control}
            name="address.line"
            {...addressWords}
            optional
          />
        </ContactFields>
      </FormProvider>
    </FormSheet>
  );
}
