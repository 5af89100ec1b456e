import { countOf, personName, type HandIn } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';
import { Notice } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';

export function HandInNotice({
  handIn: { id, userId, itemCount, status },
}: {
  handIn: HandIn;
}) {
  const navigation = useAppNavigation();
  const name = useRows(rows => personName(rows, userId), [userId]);
  const waiting = status === 'waiting';
  return (
    <Notice
      tone={waiting ? 'warning' : 'neutral'}
      icon="file-tray-full-outline"
      title={`${name} handed in ${countOf(itemCount, 'change')}`}
      message={
        waiting
          ? 'Nothing counts until you accept it.'
          : `The work was ${status}.`
      }
      action={{
        label: waiting ? 'Review' : 'View',
        onPress: () => navigation.navigate('HandIn', { handInId: id }),
      }}
    />
  );
}
