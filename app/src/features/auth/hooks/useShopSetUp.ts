import { isTimezone, signUpInput, usualHours } from '@pilotlight/domain';
import { useState } from 'react';
import { session } from '../../../services/session';
import { useDraftForm } from '../../../shared/components';

const fieldsByStep = [
  ['name', 'email', 'password'],
  ['shop.name', 'shop.timezone'],
  ['shop.defaultTaxPct', 'shop.hours'],
] as const;

function deviceTimezone() {
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  return isTimezone(timeZone) ? timeZone : '';
}

export function useShopSetUp() {
  const [step, setStep] = useState(0);
  const [timezone] = useState(deviceTimezone);
  const form = useDraftForm({
    schema: signUpInput,
    draftKey: 'create-shop',
    defaultValues: {
      name: '',
      email: '',
      password: '',
      shop: { name: '', timezone, defaultTaxPct: 0, hours: usualHours },
    },
  });

  async function next() {
    if (await form.trigger(fieldsByStep[step], { shouldFocus: true }))
      setStep(step + 1);
  }

  async function create() {
    await form.submit(session.signUp)();
    const atFault = fieldsByStep.findIndex(names =>
      names.some(name => form.getFieldState(name).invalid),
    );
    if (atFault >= 0) setStep(atFault);
  }

  return { form, step, setStep, next, create };
}
