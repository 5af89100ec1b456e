export const addAction = (
  accessibilityLabel: string,
  onPress: (() => void) | undefined,
) =>
  onPress && {
    label: 'Add',
    icon: 'add' as const,
    accessibilityLabel,
    onPress,
  };
