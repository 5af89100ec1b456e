import {
  bookingIntents,
  formatAppointment,
  Job,
  pointOf,
  proposedAppointment,
  User,
} from '@pilotlight/domain';
import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import {
  currentRows,
  newId,
  now,
  save,
  useRow,
  useShop,
  useToday,
} from '../../../services/sync';
import { confirm, notify } from '../../../shared/components';
import { useAppNavigation } from '../../../shared/navigation';
import { confirmRoom } from '../../dispatch';
import type { BookingForm } from './useBookingForm';

/** The appointment as it stands, and the act of booking it. */
export function useAppointment({
  form,
  where,
  address,
  isComplete,
}: BookingForm) {
  const navigation = useAppNavigation();
  const shop = useShop();
  const today = useToday();

  const { lat = null, lng = null } =
    (where.kind === 'new' ? where : address) ?? {};
  const point = useMemo(
    () => (Number.isNaN(lat) ? null : pointOf({ lat, lng })),
    [lat, lng],
  );
  const recallOfJobId = useWatch({
    control: form.control,
    name: 'recallOfJobId',
  });
  const knownTo = useRow(Job, recallOfJobId)?.techId;
  // It does not follow the board: once it has been read out to a caller, it must not shift under the thumb.
  const proposed = useMemo(
    () => proposedAppointment(currentRows(), { now: now(), point, knownTo }),
    [point, knownTo],
  );
  const appointment =
    useWatch({ control: form.control, name: 'appointment' }) ?? proposed;
  const tech = useRow(User, appointment.techId);
  const when = formatAppointment(appointment, shop, today);
  const summary = `${when} · ${tech?.name ?? 'Unassigned'}`;

  const confirmDay = async () =>
    appointment.date >= today ||
    confirm({
      title: 'That day has passed',
      message: `The job would be booked for ${when}.`,
      confirmLabel: 'Book it anyway',
      tone: 'warning',
      icon: 'calendar-outline',
    });

  const submit = form.submit(async answers => {
    const { jobId, intents } = bookingIntents(
      { ...answers, appointment },
      newId,
    );
    await save(...intents);
    navigation.goBack();
    notify(`Booked: ${summary}`, {
      label: 'Open job',
      onPress: () => navigation.navigate('Job', { jobId }),
    });
  });

  async function book() {
    if (!(await isComplete())) return;
    if ((await confirmDay()) && (await confirmRoom(appointment)))
      await submit();
  }

  return { appointment, point, knownTo, summary, book };
}
