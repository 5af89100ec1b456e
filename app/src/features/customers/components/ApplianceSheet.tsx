import {
  addAppliance,
  Address,
  applianceFields,
  applianceInput,
  applianceName,
  blankAppliance,
  deleteAppliance,
  editAppliance,
  type Appliance,
} from '@pilotlight/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import * as z from 'zod';
import { useCan } from '../../../services/session';
import { newId, save, useRows } from '../../../services/sync';
import {
  Button,
  FormSheet,
  SelectField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { useDeletion } from '../hooks/useRemoval';
import { AddressSheet } from './AddressSheet';
import { ApplianceFields } from './ApplianceFields';

const schema = z.object({
  appliance: applianceInput,
  addressId: applianceFields.addressId,
});

interface Props {
  customerId: string;
  /** Where a new one is, unless the person says otherwise. */
  addressId?: string;
  /** Leave out to add one. */
  appliance?: Appliance;
  onSaved?: (applianceId: string) => unknown;
  onDeleted?: () => void;
  onClose: () => void;
}

/** Adds or edits an appliance. A customer with no address is asked for one first. */
export function ApplianceSheet(props: Props) {
  const { customerId, onClose } = props;
  const addresses = useRows(
    rows => rows.where(Address, 'customerId', customerId),
    [customerId],
  );
  const [needsAddress, setNeedsAddress] = useState(addresses.length === 0);
  return needsAddress ? (
    <AddressSheet
      title="Where is the appliance?"
      customerId={customerId}
      onSaved={() => setNeedsAddress(false)}
      onClose={onClose}
    />
  ) : (
    <ApplianceForm {...props} addresses={addresses} />
  );
}

function ApplianceForm({
  customerId,
  addresses,
  addressId = addresses[0]?.id,
  appliance,
  onSaved,
  onDeleted,
  onClose,
}: Props & { addresses: readonly Address[] }) {
  const [opened] = useState(appliance);
  const form = useDraftForm({
    schema,
    defaultValues: {
      appliance: opened ?? blankAppliance,
      addressId: opened?.addressId ?? addressId,
    },
  });
  const mayDelete = useCan('dispatch') && !!onDeleted;
  const askAndDelete = useDeletion();

  const submit = form.submit(async typed => {
    const id = opened?.id ?? newId();
    const values = { ...typed.appliance, addressId: typed.addressId };
    if (opened) await saveChanges(editAppliance, opened, values);
    else await save(addAppliance.with({ id, customerId, ...values }));
    onClose();
    await onSaved?.(id);
  });

  async function remove(known: Appliance) {
    if (
      await askAndDelete(
        deleteAppliance.with({ id: known.id }),
        `the ${applianceName(known)}`,
      )
    )
      onDeleted?.();
  }

  return (
    <FormSheet
      title={opened ? 'Edit appliance' : 'New appliance'}
      form={form}
      submitLabel="Save appliance"
      onSubmit={submit}
      beside={
        opened &&
        mayDelete && (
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
        <ApplianceFields />
      </FormProvider>
      {addresses.length > 1 && (
        <SelectField
          control={form.control}
          name="addressId"
          label="Address"
          options={addresses.map(({ id, line }) => ({
            value: id,
            label: line,
          }))}
        />
      )}
    </FormSheet>
  );
}
