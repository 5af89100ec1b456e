import { Button, type ButtonProps } from './Button';

/** Adds a record, from the header of its list. The label is only read aloud. */
export function NewButton({
  label,
  onPress,
}: Pick<ButtonProps, 'label' | 'onPress'>) {
  return (
    <Button
      compact
      variant="secondary"
      icon="add"
      label="New"
      accessibilityLabel={label}
      onPress={onPress}
    />
  );
}
