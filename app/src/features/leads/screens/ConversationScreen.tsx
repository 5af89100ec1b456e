import type { ScreenProps } from '../../../shared/navigation';
import { ConversationDetail } from '../components/ConversationDetail';

export default function ConversationScreen({
  route: { params },
}: ScreenProps<'Conversation'>) {
  return <ConversationDetail key={params.id} id={params.id} />;
}
