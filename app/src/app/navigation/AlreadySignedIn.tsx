import { User } from '@pilotlight/domain';
import { useRoute } from '@react-navigation/native';
import { useSignOut } from '../../features/more';
import { usePerson } from '../../services/session';
import { useRow, useShop } from '../../services/sync';
import { Button, Text, WelcomeCard } from '../../shared/components';
import { useWayHome } from './DeadEnds';
import { routeAfterSignOut } from './reroute';
import { screenNamed } from './screens';

/** Meets someone signed in at a link that is for people who are not. */
export default function AlreadySignedIn() {
  const { name, params } = useRoute();
  const person = useRow(User, usePerson().id);
  const shop = useShop();
  const signOut = useSignOut();

  async function signOutAndContinue() {
    routeAfterSignOut.set({ name, params });
    await signOut().finally(() => routeAfterSignOut.set(null));
  }

  return (
    <WelcomeCard
      title="You are already signed in"
      subtitle={person && `${person.name}, ${shop.name}`}
    >
      <Text>{screenNamed(name)?.whenSignedIn}</Text>
      <Button label="Sign out and continue" onPress={signOutAndContinue} />
      <Button {...useWayHome()} variant="secondary" label="Stay signed in" />
    </WelcomeCard>
  );
}
