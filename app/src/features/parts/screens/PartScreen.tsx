import type { ScreenProps } from '../../../shared/navigation';
import { PartDetail } from '../components/PartDetail';

export default function PartScreen({ route: { params } }: ScreenProps<'Part'>) {
  return <PartDetail key={params.partId} partId={params.partId} />;
}
