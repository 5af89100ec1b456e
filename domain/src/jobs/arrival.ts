import type { Actor } from '../access';
import { conflict } from '../core';
import { formatClock, formatLongDate } from '../dates';
import { dialableNumber } from '../phones';
import type { Shop } from '../shop';
import { firstName } from '../words';
import { isOnCrew, notYourJob } from './crew';
import { isFinished, type Job } from './job';

/** The first number that can be texted from anywhere. The others are local or have an extension. */
export const textableNumber = ({ phones }: { phones: readonly string[] }) =>
  phones.find(phone => dialableNumber(phone) === phone);

export function demandOwnOpenJob(actor: Actor, job: Job) {
  if (!isOnCrew(job, actor.id)) throw notYourJob();
  if (isFinished(job))
    throw conflict('This job is already finished or canceled.');
}

export function confirmationText(job: Job, shop: Shop): string {
  const { from, to } = shop.windows[job.window];
  return `${shop.name}: your visit is booked for ${formatLongDate(job.date)}. We will arrive between ${formatClock(from)} and ${formatClock(to)}.`;
}

export function onMyWayText({
  senderName,
  shopName,
}: {
  senderName: string;
  shopName: string;
}): string {
  return `Hi, this is ${firstName(senderName)} from ${shopName}, on my way to you now.`;
}
