import type { ScreenProps } from '../../../shared/navigation';
import { DocumentLoader } from '../components/DocumentLoader';

export default function DocumentScreen({ route }: ScreenProps<'Document'>) {
  const { documentId } = route.params;
  return <DocumentLoader key={documentId} documentId={documentId} />;
}
