import {
  addLine,
  awaitsPayment,
  currentTaxRates,
  Customer,
  Document,
  field,
  invalid,
  lineFields,
  mostLines,
  recordSale,
  saleFulfillment,
  startDocument,
  stockQty,
  totalsOf,
  type Appointment,
} from '@pilotlight/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useCan } from '../../../services/session';
import {
  currentRows,
  newId,
  save,
  useRow,
  useRows,
} from '../../../services/sync';
import { useDraftForm } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { confirmRoom } from '../../dispatch';

const item = z.object({
  partId: field.id,
  category: lineFields.category,
  description: lineFields.description,
  qty: stockQty,
  unitCents: field.cents,
});

const schema = z.object({
  items: z.array(item).min(1).max(mostLines),
  customerId: field.id.nullable(),
  fulfillment: saleFulfillment,
  addressId: field.id.nullable(),
});

/** A sale stays on this device until it is finished, so one that is abandoned takes no stock and no invoice number. */
export function useSaleForm() {
  const navigation = useAppNavigation();
  const takesPayments = useCan('takePayments');
  const form = useDraftForm({
    schema,
    defaultValues: {
      items: [],
      customerId: null,
      fulfillment: 'pickup',
      addressId: null,
    },
    draftKey: 'counterSale',
  });
  const [picked, setAppointment] = useState<Appointment | null>(null);
  const typed = form.watch();
  const appointment = typed.fulfillment === 'delivery' ? picked : null;
  const customer = useRow(Customer, typed.customerId);
  const taxRates = useRows(rows => currentTaxRates(rows), []);
  const totals = totalsOf(
    typed.items
      .filter(line => item.safeParse(line).success)
      .map(line => ({ ...line, taxable: true })),
    { taxRates, taxExempt: customer?.taxExempt ?? false },
  );

  const record = form.submit(async ({ items, ...sale }) => {
    if (sale.customerId && !customer) {
      throw invalid('Choose the customer again.', 'customerId');
    }
    const documentId = newId();
    await save(
      startDocument.with({
        id: documentId,
        customerId: sale.customerId,
        taxRates,
      }),
      ...items.map(line => addLine.with({ id: newId(), documentId, ...line })),
      recordSale.with({ id: newId(), documentId, ...sale, ...appointment }),
    );
    navigation.replace('Document', { documentId });
    const invoice = currentRows().find(Document, documentId);
    if (takesPayments && invoice && awaitsPayment(invoice)) {
      navigation.navigate('TakePayment', { documentId });
    }
  });

  async function finish() {
    if (!appointment || (await confirmRoom(appointment))) await record();
  }

  const finishLabel =
    takesPayments && totals.totalCents > 0 ? 'Take payment' : 'Finish sale';
  return {
    form,
    typed,
    customer,
    totals,
    appointment,
    setAppointment,
    finish,
    finishLabel,
  };
}

export type SaleForm = ReturnType<typeof useSaleForm>;
