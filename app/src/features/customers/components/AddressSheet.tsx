import {
  addAddress,
  addressInput,
  blankAddress,
  deleteAddress,
  editAddress,
  isSameAddress,
  type Address,
} from '@pilotlight/domain';
import { useState } from 'react';
import { FormProvider, useFormContext, useWatch } from 'react-hook-form';
import * as z from 'zod';
import { newId, save } from '../../../services/sync';
import {
  Button,
  CoordinatesField,
  FormSheet,
  Notice,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { useDeletion } from '../hooks/useRemoval';

const schema = z.object({ address: addressInput });

export const addressWords = {
  label: 'Address',
  kind: 'name',
  placeholder: 'Street, town and ZIP',
} as const;

/** The `address` part of the form around it. */
export function AddressFields({ autoFocus }: { autoFocus?: boolean }) {
  const { control } = useFormContext<z.input<typeof schema>>();
  return (
    <>
      <TextField
        control={control}
        name="address.line"
        {...addressWords}
        autoFocus={autoFocus}
      />
      <CoordinatesField control={control} lat="address.lat" lng="address.lng" />
    </>
  );
}

interface Props {
  customerId: string;
  /** Leave out to add one. */
  address?: Address;
  title?: string;
  onClose: () => void;
  /** In place of closing. */
  onSaved?: () => void;
}

export function AddressSheet({
  customerId,
  address,
  title = address ? 'Edit address' : 'New address',
  onClose,
  onSaved = onClose,
}: Props) {
  const [opened] = useState(address);
  const form = useDraftForm({
    schema,
    defaultValues: { address: opened ?? blankAddress },
  });
  const typed = useWatch({ control: form.control, name: 'address' });
  const askAndDelete = useDeletion();
  const mayHaveOldPin =
    opened &&
    opened.lat !== null &&
    typed.lat === opened.lat &&
    !isSameAddress(typed.line, opened.line);

  const submit = form.submit(async values => {
    if (opened) await saveChanges(editAddress, opened, values.address);
    else
      await save(
        addAddress.with({ id: newId(), customerId, ...values.address }),
      );
    onSaved();
  });

  async function remove({ id }: Address) {
    if (await askAndDelete(deleteAddress.with({ id }), 'the address'))
      onClose();
  }

  return (
    <FormSheet
      title={title}
      form={form}
      submitLabel="Save address"
      onSubmit={submit}
      beside={
        opened && (
          <Button
            variant="quietDanger"
            label="Delete"
            onPress={() => remove(opened)}
          />
        )
      }
      onClose={onClose}
    >
      <FormProvider {...form}>
        <AddressFields autoFocus={!opened} />
      </FormProvider>
      {mayHaveOldPin && (
        <Notice
          tone="warning"
          message="If this is another place, its map pin is now wrong."
          action={{
            label: 'Clear pin',
            onPress: () =>
              form.setValue('address', { ...blankAddress, line: typed.line }),
          }}
        />
      )}
    </FormSheet>
  );
}
