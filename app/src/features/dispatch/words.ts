import {
  absenceLabels,
  formatAppointment,
  shopOf,
  User,
  type Appointment,
  type Lane,
  type Rows,
} from '@pilotlight/domain';

/** `Terry Vance · Tomorrow, 8–12` */
export function placeOnBoard(
  rows: Rows,
  appointment: Appointment,
  today: string,
): string {
  const who = rows.find(User, appointment.techId)?.name ?? 'Unassigned';
  return `${who} · ${formatAppointment(appointment, shopOf(rows), today)}`;
}

/** `Terry Vance, AM: 3 of 2 booked, over capacity` */
export function spokenLane({
  techName,
  window,
  jobs,
  capacity,
  room,
  absence,
}: Lane): string {
  const facts = [
    `${jobs.length} of ${capacity} booked`,
    absence && absenceLabels[absence].toLowerCase(),
    room < 0 && 'over capacity',
  ];
  return `${techName}, ${window}: ${facts.filter(Boolean).join(', ')}`;
}
