import type { ScreenProps } from '../../../shared/navigation';
import { CustomerDetail } from '../components/CustomerDetail';

export default function CustomerScreen({
  route,
  navigation,
}: ScreenProps<'Customer'>) {
  const { customerId } = route.params;
  return (
    <CustomerDetail
      key={customerId}
      customerId={customerId}
      onDeleted={navigation.goBack}
    />
  );
}
