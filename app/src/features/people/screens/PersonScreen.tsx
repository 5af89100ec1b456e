import type { ScreenProps } from '../../../shared/navigation';
import { PersonDetail } from '../components/PersonDetail';

export default function PersonScreen({ route }: ScreenProps<'Person'>) {
  return <PersonDetail userId={route.params.userId} />;
}
