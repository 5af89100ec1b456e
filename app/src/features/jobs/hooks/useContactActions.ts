import { textableNumber, type JobFacts } from '@pilotlight/domain';
import {
  callPhone,
  composeText,
  navigateTo,
} from '../../../services/device/links';
import { useDenial } from '../../../services/device/useDenial';
import type { IconName } from '../../../shared/components';
import type { StripAction } from '../components/ActionStrip';

function handOff(
  label: string,
  icon: IconName,
  open: (target: string) => Promise<boolean>,
  target = '',
): StripAction {
  return {
    label,
    icon,
    disabled: !target,
    async onPress() {
      if (!(await open(target))) {
        throw new Error('This device has no app for that.');
      }
    },
  };
}

export const callAction = (phone?: string) =>
  handOff('Call', 'call-outline', callPhone, phone);

/** The ways to reach a job's customer through the phone's own apps. */
export function useContactActions({ customer, address }: JobFacts) {
  const locationDenial = useDenial('location');
  return {
    call: callAction(customer?.phones[0]),
    text: handOff(
      'Text',
      'chatbubble-outline',
      composeText,
      customer && textableNumber(customer),
    ),
    navigate: handOff(
      'Navigate',
      'navigate-outline',
      navigateTo,
      locationDenial ? undefined : address?.line,
    ),
    locationDenial,
  };
}
