import { formatMoney } from '@pilotlight/domain';
import { ActivityIndicator } from 'react-native';
import { useOnline } from '../../../services/sync';
import {
  Button,
  OfflineNotice,
  Screen,
  Stack,
  Text,
} from '../../../shared/components';
import { colors } from '../../../theme';
import type { CardStep } from '../hooks/useCardCharge';
import { CardEntry } from './CardEntry';

interface Props {
  step: CardStep;
  subtitle: string | undefined;
  onCharge: (token: string) => Promise<void>;
  onLeave: () => void;
}

/** The whole screen, from entering a card to hearing what came of it. */
export function CardCharge({ step, ...props }: Props) {
  const online = useOnline();
  if (step.name === 'entry')
    return (
      <CardEntry
        amountCents={step.amountCents}
        problem={step.problem}
        {...props}
      />
    );

  const isChecking = step.name === 'checking';
  const amount = formatMoney(step.amountCents);
  return (
    <Screen
      title="Card payment"
      subtitle={props.subtitle}
      width="narrow"
      footer={
        isChecking && (
          <Button
            variant="secondary"
            label="Pay another way"
            onPress={props.onLeave}
          />
        )
      }
    >
      <Stack align="center" gap="md" padding="xl" aria-live="polite">
        <ActivityIndicator
          size="large"
          color={colors.brand.solid}
          aria-label="Waiting"
        />
        <Text variant="title" align="center">
          {isChecking ? 'Checking' : `Charging ${amount}`}
        </Text>
        <Text tone="muted" align="center">
          {isChecking
            ? `The answer is late, so we are asking whether the ${amount} went through. The card will not be charged twice.`
            : 'This takes a few seconds.'}
        </Text>
      </Stack>
      {isChecking && !online && (
        <OfflineNotice message="There is no signal. You can leave: the invoice shows the result once you have some." />
      )}
    </Screen>
  );
}
