import {
  countOf,
  formatMoney,
  HandIn,
  personName,
  sumOf,
  workingSetDays,
  type HandInDecision,
} from '@pilotlight/domain';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { peopleApi } from '../../../services/api/people.api';
import { useRow, useRows } from '../../../services/sync';
import {
  Button,
  confirm,
  EmptyState,
  ListScreen,
  Notice,
  Row,
  Screen,
  Text,
} from '../../../shared/components';
import { useFormatInstant } from '../../../shared/hooks/useFormatInstant';
import type { ScreenProps } from '../../../shared/navigation';
import { HandedInCard } from '../components/HandedInCard';

const title = 'Handed-in work';

const standings = {
  waiting: {
    tone: 'warning',
    title: 'Waiting for you',
    message:
      'Their device had not sent this work when they were deactivated. None of it counts yet.',
  },
  accepted: {
    tone: 'success',
    title: 'Accepted',
    message: 'It was applied in their name.',
  },
  rejected: {
    tone: 'neutral',
    title: 'Rejected',
    message: `None of it counts. You can still accept it within ${workingSetDays} days.`,
  },
} as const;

const gone = {
  icon: 'file-tray-outline',
  title: 'This is no longer here',
  message: `Handed-in work is kept for ${workingSetDays} days after it is decided.`,
} as const;

export default function HandInScreen({ route }: ScreenProps<'HandIn'>) {
  const handIn = useRow(HandIn, route.params.handInId);
  return handIn ? (
    <HandedInWork handIn={handIn} />
  ) : (
    <Screen title={title}>
      <EmptyState {...gone} />
    </Screen>
  );
}

function HandedInWork({
  handIn: { id, userId, status, itemCount },
}: {
  handIn: HandIn;
}) {
  const name = useRows(rows => personName(rows, userId), [userId]);
  const formatInstant = useFormatInstant();
  const client = useQueryClient();
  const queryKey = ['handIn', id];
  const { data, error, refetch } = useQuery({
    queryKey,
    queryFn: ({ signal }) => peopleApi.handedIn(id, signal),
  });
  const refused = data?.items.filter(item => item.problem).length ?? 0;
  const takenCents = sumOf(data?.items ?? [], item => item.takenCents);
  const money = `${name} recorded taking ${formatMoney(takenCents)}.`;

  const decide = async (decision: HandInDecision) =>
    client.setQueryData(queryKey, await peopleApi.decideHandIn(id, decision));

  async function reject() {
    const sure = await confirm({
      title: `Reject ${countOf(itemCount, 'change')}?`,
      message:
        takenCents > 0
          ? `${money} It will not be on the books.`
          : 'None of it will reach the shop’s records.',
      confirmLabel: 'Reject work',
      tone: 'danger',
      icon: 'close-circle-outline',
    });
    if (sure) await decide('rejected');
  }

  const isOpen = !!data && (status !== 'accepted' || refused > 0);
  return (
    <ListScreen
      title={title}
      subtitle={`${countOf(itemCount, 'change')} from ${name}`}
      items={data?.items}
      error={error}
      onRetry={refetch}
      listHeader={
        <Notice
          {...standings[status]}
          {...(status === 'accepted' &&
            refused > 0 && {
              tone: 'warning',
              message: `${countOf(refused, 'change')} could not be applied.`,
            })}
        >
          {takenCents > 0 && <Text variant="strong">{money}</Text>}
        </Notice>
      }
      renderItem={item => (
        <HandedInCard item={item} when={formatInstant(item.at)} />
      )}
      empty={gone}
      footer={
        isOpen && (
          <Row>
            {status === 'waiting' && (
              <Button variant="quietDanger" label="Reject" onPress={reject} />
            )}
            <Button
              grow
              label={
                status === 'accepted' ? 'Try the rest again' : 'Accept work'
              }
              onPress={() => decide('accepted')}
            />
          </Row>
        )
      }
    />
  );
}
