import {
  amountAskedFor,
  field,
  formatMoney,
  invalid,
  paymentFields,
  recordPayment,
  splitTender,
  type Document,
  type PaymentMethod,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { newId, save, useOnline } from '../../../services/sync';
import { confirm, useDraftForm } from '../../../shared/components';

export interface Taken {
  method: PaymentMethod;
  amountCents: number;
  changeCents: number;
}

const schema = z.object({
  ...paymentFields,
  tenderedCents: field.positiveCents.nullable(),
});

const mayKeepCredit = (overCents: number) =>
  confirm({
    title: `That is ${formatMoney(overCents)} more than is owed`,
    message:
      'If you are not giving it back as change, it is kept as a credit for the office to review.',
    confirmLabel: 'Keep as credit',
    tone: 'warning',
    icon: 'wallet-outline',
  });

function takenFrom(
  method: PaymentMethod,
  { amountCents, tenderedCents }: z.output<typeof schema>,
): Taken {
  const handedCents = method === 'cash' ? tenderedCents : null;
  return { method, ...splitTender(handedCents ?? amountCents, amountCents) };
}

export function usePaymentForm(
  invoice: Document,
  method: PaymentMethod | null,
  onTaken: (taken: Taken) => void,
  /** Takes over from recording, when the money is still to be charged. */
  charge?: (amountCents: number) => void,
) {
  const online = useOnline();
  // One id for as long as the form is open, so that no second tap can pay twice.
  const [id] = useState(newId);
  const form = useDraftForm({
    schema,
    defaultValues: {
      amountCents: amountAskedFor(invoice),
      tenderedCents: null,
      checkNo: '',
    },
  });
  const typed = schema.safeParse(form.watch()).data;

  const submit = form.submit(async values => {
    if (!method) return;
    const taken = takenFrom(method, values);
    const overCents = taken.amountCents - Math.max(0, invoice.balanceCents);
    if (charge) {
      if (overCents > 0)
        throw invalid(
          `That is ${formatMoney(overCents)} more than is owed.`,
          'amountCents',
        );
      return charge(taken.amountCents);
    }
    if (overCents > 0 && !(await mayKeepCredit(overCents))) return;
    await save(
      recordPayment.with({
        id,
        documentId: invoice.id,
        method,
        amountCents: taken.amountCents,
        checkNo: method === 'check' ? values.checkNo : null,
        recordedOffline: !online,
      }),
    );
    onTaken(taken);
  });

  return {
    form,
    submit,
    /** What would be recorded as things stand. */
    preview: method && typed ? takenFrom(method, typed) : undefined,
    choose: (name: 'amountCents' | 'tenderedCents') => ({
      value: form.watch(name),
      onChange: (cents: number) =>
        form.setValue(name, cents, { shouldValidate: true }),
    }),
  };
}
