import {
  Customer,
  editJob,
  isConnected,
  onMyWayText,
  Refusal,
  shopOf,
  textableNumber,
  User,
  type Job,
} from '@pilotlight/domain';
import { jobsApi } from '../../services/api/jobs.api';
import { composeText } from '../../services/device/links';
import { currentWorkspace } from '../../services/session/current';
import { currentRows, flushOutbox, save } from '../../services/sync';
import { messageOf, notify } from '../../shared/components';
import { createSignal } from '../../shared/utils/createSignal';

/** The last arrival text that could not be sent. It stays on show until it has been. */
export const unsentText = createSignal<{
  jobId: string;
  reason: string;
} | null>(null);

async function textFromThisPhone(phone: string) {
  const rows = currentRows();
  const senderName =
    rows.find(User, currentWorkspace().store.person.id)?.name ?? '';
  const opened = await composeText(
    phone,
    onMyWayText({ senderName, shopName: shopOf(rows).name }),
  );
  if (!opened) throw new Error('This device has no app for texts.');
}

const canUseShopLine = () =>
  isConnected(currentRows(), 'phoneLine') &&
  currentWorkspace().loop.connection.get().online;

/** Texts the person on site, whoever pays for the job. */
export async function textOnMyWay(job: Job, byShopLine = canUseShopLine()) {
  const customer = currentRows().find(Customer, job.customerId);
  const phone = customer && textableNumber(customer);
  if (!phone) {
    return notify('Marked as on the way. There is no number to text.');
  }
  try {
    if (byShopLine) {
      await flushOutbox();
      await jobsApi.textOnMyWay(job.id);
      notify(`Texted ${customer.name} that you are on the way`);
    } else await textFromThisPhone(phone);
    unsentText.set(null);
  } catch (error) {
    // A customer who said stop is not to be texted by any other way either.
    if (error instanceof Refusal && error.code === 'opted_out') throw error;
    unsentText.set({ jobId: job.id, reason: messageOf(error) });
  }
}

export async function setOff(job: Job) {
  await save(editJob.with({ id: job.id, status: 'EnRoute' }));
  await textOnMyWay(job);
}
