import { formatPhone } from '@pilotlight/domain';
import { callPhone } from '../../../services/device/links';
import { IconButton, notifyError } from '../../../shared/components';

export function CallButton({ phone }: { phone: string }) {
  async function call() {
    if (!(await callPhone(phone)))
      notifyError(`This device cannot make calls. Dial ${formatPhone(phone)}.`);
  }
  return (
    <IconButton
      filled
      icon="call-outline"
      label={`Call ${formatPhone(phone)}`}
      onPress={call}
    />
  );
}
