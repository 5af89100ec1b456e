import {
  customerInput,
  editCustomer,
  formatPhone,
  type Customer,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useCan } from '../../../services/session';
import {
  Button,
  FormSheet,
  SwitchField,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';

export function EditCustomerSheet({
  customer,
  onClose,
}: {
  customer: Customer;
  onClose: () => void;
}) {
  const [opened] = useState(customer);
  const form = useDraftForm({
    schema: customerInput,
    defaultValues: {
      ...opened,
      phones: opened.phones.length > 0 ? opened.phones.map(formatPhone) : [''],
    },
  });
  const { control } = form;
  const phones = useWatch({ control, name: 'phones' });
  const mayExempt = useCan('changePrices');

  const submit = form.submit(async values => {
    await saveChanges(editCustomer, opened, values);
    onClose();
  });

  return (
    <FormSheet
      title="Edit customer"
      form={form}
      submitLabel="Save"
      onSubmit={submit}
      onClose={onClose}
    >
      <TextField control={control} name="name" label="Name" kind="name" />
      {phones.map((_, index) => (
        <TextField
          key={index}
          control={control}
          name={`phones.${index}`}
          kind="phone"
          label={index === 0 ? 'Phone' : `Phone ${index + 1}`}
          hint={
            index === 0 ? 'Texts go to this number.' : 'Clear it to remove it.'
          }
        />
      ))}
      {phones.every(Boolean) && (
        <Button
          compact
          variant="secondary"
          icon="add"
          label="Add another phone"
          onPress={() => form.setValue('phones', [...phones, ''])}
        />
      )}
      <TextField
        control={control}
        name="email"
        label="Email"
        kind="email"
        optional
      />
      <TextField
        control={control}
        name="notes"
        label="Notes"
        kind="multiline"
        placeholder="Gate code, pets, best time to call"
        optional
      />
      {mayExempt && (
        <SwitchField
          control={control}
          name="taxExempt"
          label="Tax-exempt"
          hint="New estimates and invoices carry no tax."
        />
      )}
    </FormSheet>
  );
}
