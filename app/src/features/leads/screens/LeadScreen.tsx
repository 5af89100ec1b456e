import type { ScreenProps } from '../../../shared/navigation';
import { LeadDetail } from '../components/LeadDetail';

export default function LeadScreen({ route: { params } }: ScreenProps<'Lead'>) {
  return <LeadDetail key={params.id} id={params.id} />;
}
