import { sightOf, type Actor } from '@pilotlight/domain';
import {
  Card,
  Divider,
  Icon,
  Row,
  Stack,
  Text,
} from '../../../shared/components';

/** Sums up what does and does not reach a person's devices. */
export function Sight({ person }: { person: Actor }) {
  const { seen, hidden } = sightOf(person);
  return (
    <Card>
      <Sights title="Can see" items={seen} isSeen />
      <Divider />
      <Sights title="Cannot see" items={hidden} />
    </Card>
  );
}

function Sights({
  title,
  items,
  isSeen,
}: {
  title: string;
  items: string[];
  isSeen?: boolean;
}) {
  const tone = isSeen ? 'success' : 'muted';
  return (
    <Stack role="group" aria-label={title} gap="sm">
      <Text variant="label" tone={tone}>
        {title}
      </Text>
      {items.map(item => (
        <Row key={item} align="flex-start">
          <Icon
            name={isSeen ? 'checkmark-circle' : 'lock-closed-outline'}
            size={20}
            tone={tone}
          />
          <Text grow tone={isSeen ? 'default' : 'muted'}>
            {item}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}
