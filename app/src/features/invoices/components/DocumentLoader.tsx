import { Document } from '@pilotlight/domain';
import { useState } from 'react';
import { useRowOfAnyAge } from '../../../services/sync';
import { EmptyState, Screen, Skeleton } from '../../../shared/components';
import { DocumentEditor } from './editor/DocumentEditor';

const outOfReach = {
  icon: 'cloud-offline-outline',
  title: 'This invoice is not on this device',
  message:
    'Older invoices come from the shop’s server. It will open once there is signal.',
} as const;

const missing = {
  icon: 'help-circle-outline',
  title: 'This invoice could not be found',
  message:
    'Its job may have gone to someone else. What you recorded on it is kept for the office.',
} as const;

/** A document's screen, or why there is none. Give it the document's id as its key. */
export function DocumentLoader({ documentId }: { documentId: string }) {
  const { row: document, status } = useRowOfAnyAge(Document, documentId);
  const [wasHere] = useState(!!document);

  if (document) return <DocumentEditor document={document} />;
  return (
    <Screen title="Invoice">
      {status === 'loading' ? (
        <Skeleton />
      ) : (
        <EmptyState
          tone="neutral"
          {...(status === 'unavailable' && !wasHere ? outOfReach : missing)}
        />
      )}
    </Screen>
  );
}
