import { confirm } from '../../shared/components';

export const confirmNewOwner = (name: string) =>
  confirm({
    title: `Make ${name} an owner?`,
    message:
      'An owner sees all money and wages, and can change anyone’s access, yours included.',
    confirmLabel: 'Make owner',
    tone: 'warning',
    icon: 'key-outline',
  });

export const confirmSteppingDown = () =>
  confirm({
    title: 'Stop being an owner?',
    message: 'Only another owner can make you one again.',
    confirmLabel: 'Step down',
    tone: 'danger',
    icon: 'key-outline',
  });
