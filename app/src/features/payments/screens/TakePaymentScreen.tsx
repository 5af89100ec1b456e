import {
  awaitsPayment,
  Document,
  documentTitle,
  payerName,
  type PaymentMethod,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useRow, useRows } from '../../../services/sync';
import { EmptyState, Screen } from '../../../shared/components';
import { useAppNavigation, type ScreenProps } from '../../../shared/navigation';
import { PaymentForm } from '../components/PaymentForm';
import { PaymentTaken } from '../components/PaymentTaken';
import type { Taken } from '../hooks/usePaymentForm';

export default function TakePaymentScreen({
  route,
}: ScreenProps<'TakePayment'>) {
  const navigation = useAppNavigation();
  const [method, setMethod] = useState<PaymentMethod | null>(null);
  const [taken, setTaken] = useState<Taken | null>(null);

  // If the job is given away while the cash is being counted, the invoice leaves the device. The cash must still be recorded.
  const live = useRow(Document, route.params.documentId);
  const [invoice, setInvoice] = useState(live);
  if (live && live !== invoice) setInvoice(live);
  const subtitle = useRows(
    rows =>
      invoice && `${documentTitle(invoice)} · ${payerName(rows, invoice)}`,
    [invoice],
  );

  if (invoice && taken) {
    const takeMore = () => {
      setMethod(null);
      setTaken(null);
    };
    return (
      <PaymentTaken
        invoice={invoice}
        subtitle={subtitle}
        taken={taken}
        isHandedOver={!live}
        onTakeMore={takeMore}
      />
    );
  }
  if (invoice && (method || awaitsPayment(invoice)))
    return (
      <PaymentForm
        invoice={invoice}
        subtitle={subtitle}
        method={method}
        onMethod={setMethod}
        onTaken={setTaken}
      />
    );

  const isPaid = invoice?.status === 'Paid' && invoice.paidCents > 0;
  return (
    <Screen title="Take payment" subtitle={subtitle}>
      <EmptyState
        icon={isPaid ? 'checkmark' : 'wallet-outline'}
        tone={isPaid ? 'success' : 'neutral'}
        title={isPaid ? 'Paid in full' : 'Nothing to pay'}
        message={
          invoice?.kind === 'estimate'
            ? 'Accept the estimate first, then take payment on its invoice.'
            : 'There is no open balance here.'
        }
        action={{
          label: 'Go back',
          variant: 'secondary',
          onPress: () => navigation.goBack(),
        }}
      />
    </Screen>
  );
}
