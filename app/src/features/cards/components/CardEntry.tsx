import { cardFormMessage, formatMoney } from '@pilotlight/domain';
import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { cardsApi } from '../../../services/api/cards.api';
import { WebFrame } from '../../../services/device/WebFrame';
import { useOnline } from '../../../services/sync';
import {
  BigAmount,
  Button,
  ErrorState,
  Notice,
  OfflineNotice,
  Row,
  Screen,
  Skeleton,
  Stack,
  Text,
} from '../../../shared/components';
import { colors, radius, shadow } from '../../../theme';

interface Props {
  amountCents: number;
  /** Why the last try took no money. */
  problem: string | undefined;
  subtitle: string | undefined;
  onCharge: (token: string) => Promise<void>;
  onLeave: () => void;
}

export function CardEntry({
  amountCents,
  problem,
  subtitle,
  onCharge,
  onLeave,
}: Props) {
  const online = useOnline();
  const [token, setToken] = useState('');
  const amount = formatMoney(amountCents);

  return (
    <Screen
      title="Card payment"
      subtitle={subtitle}
      width="narrow"
      footer={
        <Row wrap>
          <Button
            variant="secondary"
            label="Pay another way"
            onPress={onLeave}
          />
          <Button
            grow
            label={`Charge ${amount}`}
            disabled={!token || !online}
            onPress={() => onCharge(token)}
          />
        </Row>
      }
    >
      <Stack gap="xxs" align="center" padding="sm">
        <BigAmount label="To charge" amount={amount} />
      </Stack>
      {!!problem && !token && (
        <Notice tone="danger" title="Not charged" message={problem} />
      )}
      {!online && (
        <OfflineNotice message="Cards need signal. Wait for it, or take cash or a check." />
      )}
      {online && !token && (
        <ProcessorForm amountCents={amountCents} onToken={setToken} />
      )}
      {!!token && (
        <Notice
          icon="card-outline"
          title="The card is ready"
          message="It has not been charged yet."
          action={{ label: 'Use another card', onPress: () => setToken('') }}
        />
      )}
    </Screen>
  );
}

function ProcessorForm({
  amountCents,
  onToken,
}: {
  amountCents: number;
  onToken: (token: string) => void;
}) {
  const [isBroken, setIsBroken] = useState(false);
  // An address may be good for one card only, and must not change under someone who is typing.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['cardForm', amountCents],
    queryFn: () => cardsApi.form(amountCents),
    staleTime: Infinity,
    refetchOnMount: 'always',
  });

  function retry() {
    setIsBroken(false);
    return refetch();
  }

  function receive(value: unknown) {
    const message = cardFormMessage.safeParse(value).data;
    if (message) onToken(message.token);
  }

  if (isFetching) return <Skeleton />;
  if (!data || error || isBroken)
    return (
      <ErrorState
        error={error ?? 'The card processor’s form did not open.'}
        onRetry={retry}
      />
    );
  return (
    <Stack gap="sm">
      <View style={styles.frame}>
        <WebFrame
          title="Card details"
          source={{ uri: data.url }}
          onMessage={receive}
          onError={() => setIsBroken(true)}
        />
      </View>
      <Text variant="caption" tone="muted" align="center">
        The card number goes straight to the card processor.
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  frame: {
    height: 320,
    overflow: 'hidden',
    borderRadius: radius.lg,
    backgroundColor: colors.surface,
    ...shadow.card,
  },
});
