import {
  Address,
  Appliance,
  bookingInput,
  Customer,
  detailsInSearch,
  isSameAddress,
  searchHits,
} from '@pilotlight/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { currentRows, orSuspend, useRow } from '../../../services/sync';
import { useDraftForm } from '../../../shared/components';
import type { Routes } from '../../../shared/navigation';
import {
  answersAt,
  answersFor,
  chosenId,
  firstAnswers,
  newAddress,
  unchosen,
  type Answers,
} from '../answers';

export const steps = ['Customer', 'Job', 'When'] as const;
type Step = (typeof steps)[number];

const fieldsByStep: Record<Step, (keyof Answers)[]> = {
  Customer: ['customer', 'address'],
  Job: ['appliance', 'problem', 'jobType', 'notes'],
  When: ['appointment'],
};

export type BookingForm = ReturnType<typeof useBookingForm>;

/** The answers so far, and how each one leads to the next. */
export function useBookingForm(params: Routes['BookJob'] = {}) {
  const [first] = useState(() =>
    orSuspend(() => firstAnswers(currentRows(), params)),
  );
  const draftKey = [
    'book-job',
    params.customerId,
    params.applianceId,
    params.techId,
    params.date,
    params.window,
  ].join('/');
  const form = useDraftForm({
    schema: bookingInput,
    defaultValues: first,
    draftKey,
  });
  const [step, setStep] = useState<Step>(
    chosenId(first.address) ? 'Job' : 'Customer',
  );
  const [query, setQuery] = useState('');

  const [who, where, what] = useWatch({
    control: form.control,
    name: ['customer', 'address', 'appliance'],
  });
  const customer = useRow(Customer, chosenId(who));
  const address = useRow(Address, chosenId(where));
  const appliance = useRow(Appliance, chosenId(what));

  function answer(answers: Partial<Answers>) {
    for (const [name, value] of Object.entries(answers) as [
      keyof Answers,
      Answers[keyof Answers],
    ][]) {
      form.clearErrors(name);
      form.setValue(name, value);
    }
  }

  /** A change of customer or address keeps an appliance that is being typed in. */
  function answerHousehold(answers: Partial<Answers>) {
    answer(
      what.kind === 'new' && what.type
        ? { ...answers, appliance: what }
        : answers,
    );
  }

  /** A draft can outlive what it names, which then has to be chosen again. */
  function check(names?: (keyof Answers)[]) {
    if (chosenId(who) && !customer) answer({ customer: unchosen });
    if (chosenId(where) && !address) answer({ address: unchosen });
    if (chosenId(what) && !appliance)
      answer({ appliance: unchosen, recallOfJobId: null });
    return form.trigger(names, { shouldFocus: true });
  }

  function answerAndGoOn(answers: Partial<Answers> & Pick<Answers, 'address'>) {
    answerHousehold(answers);
    if (chosenId(answers.address)) setStep('Job');
  }

  /** Swaps a half-typed new customer for a known one, and keeps the address if that is new to the shop. */
  function pickLookalike({ id }: Customer) {
    const rows = currentRows();
    const line = where.kind === 'new' ? where.line : '';
    const same = rows
      .where(Address, 'customerId', id)
      .find(other => isSameAddress(other.line, line));
    const answers = answersFor(rows, id, { address: same });
    if (line && !same) answer({ customer: answers.customer });
    else answerAndGoOn(answers);
  }

  function addCustomer() {
    const { name, phone, line } = detailsInSearch(query);
    answerHousehold({
      customer: { kind: 'new', name, phone, email: '' },
      ...answersAt(currentRows(), { ...newAddress, line }),
    });
  }

  return {
    form,
    step,
    setStep,
    query,
    setQuery,
    who,
    where,
    what,
    customer,
    address,
    appliance,
    isSearching: who.kind === 'known' && !customer,
    answer,
    addCustomer,
    pickLookalike,
    pickCustomer: (found: Customer) =>
      answerAndGoOn(
        answersFor(
          currentRows(),
          found.id,
          searchHits(currentRows(), found, query),
        ),
      ),
    pickAddress: (choice: Answers['address']) =>
      answerAndGoOn(
        chosenId(choice) === chosenId(where) && choice.kind === where.kind
          ? { address: where }
          : answersAt(currentRows(), choice),
      ),
    searchAgain: () =>
      answerHousehold(answersFor(currentRows(), unchosen.id, {})),
    startOver() {
      form.discardDraft();
      setStep('Customer');
    },
    async next() {
      if (await check(fieldsByStep[step]))
        setStep(step === 'Customer' ? 'Job' : 'When');
    },
    /** If it is not, this returns to the step at fault. */
    async isComplete() {
      if (await check()) return true;
      const atFault = steps.find(name =>
        fieldsByStep[name].some(field => form.getFieldState(field).invalid),
      );
      if (atFault) setStep(atFault);
      return false;
    },
  };
}
