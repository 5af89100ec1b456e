import { roleLabels, User } from '@pilotlight/domain';
import { use } from 'react';
import { usePerson } from '../../../services/session';
import { useRow, useShop } from '../../../services/sync';
import {
  Avatar,
  Button,
  Card,
  ListRow,
  Screen,
} from '../../../shared/components';
import { Menu, menuSections } from '../../../shared/navigation';
import { MenuSection } from '../components/MenuSection';
import { useSignOut } from '../hooks/useSignOut';

export default function MoreScreen() {
  const { id, role } = usePerson();
  const name = useRow(User, id)?.name ?? '';
  const shop = useShop();
  const menu = use(Menu);
  const signOut = useSignOut();

  return (
    <Screen title="More" width="wide">
      <Card rows>
        <ListRow
          leading={<Avatar name={name} size={48} />}
          title={name}
          subtitle={`${roleLabels[role]}\n${shop.name}`}
          actions={
            <Button
              compact
              variant="quiet"
              label="Sign out"
              onPress={signOut}
            />
          }
        />
      </Card>
      {menuSections.map(title => (
        <MenuSection
          key={title}
          title={title}
          items={menu.filter(item => item.section === title)}
        />
      ))}
    </Screen>
  );
}
