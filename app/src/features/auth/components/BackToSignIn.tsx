import { Button } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function BackToSignIn() {
  const navigation = useAppNavigation();
  return (
    <Button
      compact
      variant="quiet"
      label="Back to sign-in"
      onPress={() => navigation.goBack()}
    />
  );
}
