import {
  currentTaxRates,
  documentToCarryOn,
  startDocument,
  type Document,
} from '@pilotlight/domain';
import { currentRows, newId, save } from '../../../services/sync';
import { useAppNavigation } from '../../../shared/navigation';

export function useOpenDocument() {
  const navigation = useAppNavigation();
  return (documentId: string) =>
    navigation.navigate('Document', { documentId });
}

/** Starts a document at the tax rates that this device knows, and opens it. */
export function useStartDocument() {
  const open = useOpenDocument();
  return async (
    kind: Document['kind'],
    subject: { jobId: string } | { customerId: string },
  ) => {
    const id = newId();
    await save(
      startDocument.with({
        id,
        kind,
        ...subject,
        taxRates: currentTaxRates(currentRows()),
      }),
    );
    open(id);
  };
}

/** Opens the job's billing where it left off, or starts its invoice. */
export function useJobInvoice(jobId: string) {
  const open = useOpenDocument();
  const start = useStartDocument();
  return async () => {
    const begun = documentToCarryOn(currentRows(), jobId);
    if (begun) open(begun.id);
    else await start('invoice', { jobId });
  };
}
