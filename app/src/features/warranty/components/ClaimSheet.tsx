import { editClaim, type WarrantyClaim } from '@pilotlight/domain';
import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import {
  Card,
  FormSheet,
  Text,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { ProviderFields, providerInput } from './ProviderFields';

interface Props {
  claim: WarrantyClaim;
  /** Saving also marks the claim as submitted. */
  submits?: boolean;
  onClose: () => void;
}

export function ClaimSheet({ claim, submits, onClose }: Props) {
  const [opened] = useState(claim);
  const form = useDraftForm({ schema: providerInput, defaultValues: opened });
  const submit = form.submit(values =>
    saveChanges(
      editClaim,
      opened,
      submits ? { ...values, status: 'Submitted' } : values,
    ).then(onClose),
  );
  return (
    <FormSheet
      title={submits ? 'Submit claim' : 'Edit claim'}
      form={form}
      submitLabel={submits ? 'Save as submitted' : 'Save claim'}
      onSubmit={submit}
      onClose={onClose}
    >
      {submits && (
        <Text tone="muted">
          File the claim with the provider yourself, and record it here. Its
          lines are then locked.
        </Text>
      )}
      <Card gap="lg">
        <FormProvider {...form}>
          <ProviderFields onEnter={submit} />
        </FormProvider>
      </Card>
    </FormSheet>
  );
}
