import type { ReactNode } from 'react';
import {
  Badge,
  Card,
  IconTile,
  Row,
  Stack,
  Text,
  Toggle,
  type BadgeProps,
} from '../../../shared/components';
import type { Listing } from '../catalog';

interface Props extends Listing {
  status: BadgeProps;
  toggle?: {
    value: boolean;
    disabled?: boolean;
    onChange: (isOn: boolean) => unknown;
  };
  buttons: ReactNode;
  children?: ReactNode;
}

export function AddOnCard({
  title,
  icon,
  purpose,
  status,
  toggle,
  buttons,
  children,
}: Props) {
  return (
    <Card accessibilityLabel={title}>
      <Row gap="md">
        <IconTile icon={icon} />
        <Stack grow gap="xxs">
          {toggle ? (
            <Toggle label={title} hint={purpose} {...toggle} />
          ) : (
            <>
              <Text>{title}</Text>
              <Text variant="caption" tone="muted">
                {purpose}
              </Text>
            </>
          )}
        </Stack>
      </Row>
      {children}
      <Row wrap justify="space-between">
        <Badge {...status} />
        <Row>{buttons}</Row>
      </Row>
    </Card>
  );
}
