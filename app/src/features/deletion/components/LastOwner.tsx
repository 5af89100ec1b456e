import { Card, ListRow, Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function LastOwner() {
  const navigation = useAppNavigation();
  return (
    <>
      <Notice
        title="You are the only owner"
        message="A shop needs an owner. Do one of these first."
      />
      <Card rows>
        <ListRow
          icon="shield-checkmark-outline"
          title="Make someone else an owner"
          subtitle="The shop goes on without you"
          onPress={() => navigation.navigate('People')}
        />
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete the shop"
          subtitle="Your account goes with it"
          onPress={() => navigation.navigate('DeleteShop')}
        />
      </Card>
    </>
  );
}
