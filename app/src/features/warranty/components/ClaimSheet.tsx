import {
  claimFields,
  editClaim,
  field,
  type WarrantyClaim,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import {
  Card,
  FormSheet,
  Text,
  TextField,
  useDraftForm,
} from '../../../shared/components';
import { saveChanges } from '../../../shared/utils/saveChanges';
import { UsualProviders } from './UsualProviders';

interface Props {
  claim: WarrantyClaim;
  /** Saving also marks the claim as submitted. */
  submits?: boolean;
  onClose: () => void;
}

const schema = z.object({ provider: field.name, claimNo: claimFields.claimNo });

export function ClaimSheet({ claim, submits, onClose }: Props) {
  const [opened] = useState(claim);
  const form = useDraftForm({ schema, defaultValues: opened });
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
        <TextField
          control={form.control}
          name="provider"
          label="Provider"
          kind="name"
        />
        <UsualProviders
          value={form.watch('provider')}
          onChange={name => form.setValue('provider', name)}
        />
        <TextField
          control={form.control}
          name="claimNo"
          label="Claim number"
          kind="code"
          optional
          onEnter={submit}
        />
      </Card>
    </FormSheet>
  );
}
