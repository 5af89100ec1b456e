import type { ScreenProps } from '../../../shared/navigation';
import { ClaimDetail } from '../components/ClaimDetail';

export default function ClaimScreen({
  navigation,
  route: { params },
}: ScreenProps<'Claim'>) {
  return (
    <ClaimDetail
      key={params.claimId}
      claimId={params.claimId}
      onDeleted={() => navigation.goBack()}
    />
  );
}
