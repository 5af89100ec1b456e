import {
  bookedStatus,
  confirmationText,
  Customer,
  editJob,
  jobStepsFor,
  reportNobodyHome,
  shopOf,
  textableNumber,
  type Job,
  type JobStatus,
  type JobStep,
} from '@pilotlight/domain';
import { composeText } from '../../../services/device/links';
import { usePerson } from '../../../services/session';
import { currentRows, newId, save } from '../../../services/sync';
import {
  confirm,
  notify,
  type Action,
  type IconName,
} from '../../../shared/components';
import { useJobInvoice } from '../../invoices';
import { setOff } from '../onMyWay';

export type JobSheet =
  | 'more'
  | 'edit'
  | 'schedule'
  | 'move'
  | 'return'
  | 'helpers'
  | 'parts'
  | 'cancel';

interface StepLook {
  label: string;
  hint?: string;
  icon: IconName;
  onPress: Action;
}

export interface StepAction extends StepLook {
  step: JobStep;
}

const mayReportNobodyHome = () =>
  confirm({
    title: 'Nobody home?',
    message:
      'The trip is recorded, and the job goes back to the office for a new time.',
    confirmLabel: 'Report nobody home',
    tone: 'warning',
    icon: 'home-outline',
  });

async function textConfirmation(job: Job) {
  const rows = currentRows();
  const customer = rows.find(Customer, job.customerId);
  const phone = customer && textableNumber(customer);
  if (!phone) throw new Error('There is no number to text.');
  if (!(await composeText(phone, confirmationText(job, shopOf(rows))))) {
    throw new Error('This device has no app for texts.');
  }
}

/** What this person can do with the job, the likeliest first. */
export function useJobSteps(
  job: Job,
  openSheet: (sheet: JobSheet) => void,
): StepAction[] {
  const person = usePerson();
  const { id, date, window } = job;
  const openInvoice = useJobInvoice(id);
  const mark = (status: JobStatus) => () => save(editJob.with({ id, status }));
  const markWithUndo = (status: JobStatus, report: string) => async () => {
    await mark(status)();
    notify(report, { label: 'Undo', onPress: mark(job.status) });
  };

  async function finishAtNoCharge() {
    await save(editJob.with({ id, status: 'Completed', noCharge: true }));
    notify('Finished at no charge', {
      label: 'Undo',
      onPress: () =>
        save(editJob.with({ id, status: job.status, noCharge: false })),
    });
  }

  const looks: Record<JobStep, StepLook> = {
    schedule: {
      label: job.techId ? 'Book a new time' : 'Schedule',
      icon: 'calendar-outline',
      onPress: () => openSheet('schedule'),
    },
    restore: {
      label: 'Book again',
      icon: 'calendar-outline',
      onPress: () => openSheet('schedule'),
    },
    move: {
      label: 'Reschedule',
      icon: 'calendar-outline',
      onPress: () => openSheet('move'),
    },
    confirm: {
      label: 'Confirm by text',
      icon: 'chatbubble-outline',
      onPress: () => textConfirmation(job),
    },
    bookReturn: {
      label: 'Book return visit',
      icon: 'calendar-outline',
      onPress: () => openSheet('return'),
    },
    onMyWay: {
      label: 'On my way',
      icon: 'car-outline',
      onPress: () => setOff(job),
    },
    markOnTheWay: {
      label: 'Mark as on the way',
      icon: 'car-outline',
      onPress: mark('EnRoute'),
    },
    start: {
      label: 'Start job',
      icon: 'play-outline',
      onPress: mark('InProgress'),
    },
    resume: {
      label: 'Resume job',
      icon: 'play-outline',
      onPress: mark('InProgress'),
    },
    reopen: {
      label: 'Reopen job',
      icon: 'arrow-undo-outline',
      onPress: mark('InProgress'),
    },
    unstart: {
      label: 'Mark as not started',
      icon: 'arrow-undo-outline',
      onPress: mark(bookedStatus(job)),
    },
    needsParts: {
      label: 'Needs parts',
      icon: 'cube-outline',
      onPress: () => openSheet('parts'),
    },
    finish: {
      label: 'Finish job',
      hint:
        job.billing === 'none' && !job.noCharge
          ? 'The invoice is written later'
          : undefined,
      icon: 'checkmark',
      onPress: markWithUndo('Completed', 'Job finished'),
    },
    finishAtNoCharge: {
      label: 'Finish, no charge',
      icon: 'checkmark',
      onPress: finishAtNoCharge,
    },
    noCharge: {
      label: 'No charge',
      icon: 'gift-outline',
      onPress: finishAtNoCharge,
    },
    finishAndInvoice: {
      label: 'Finish and invoice',
      icon: 'receipt-outline',
      onPress: () => mark('Completed')().then(openInvoice),
    },
    invoice: {
      label: job.billing === 'none' ? 'Write invoice' : 'Continue invoice',
      icon: 'receipt-outline',
      onPress: openInvoice,
    },
    nobodyHome: {
      label: 'Nobody home',
      icon: 'home-outline',
      onPress: async () =>
        (await mayReportNobodyHome()) &&
        save(reportNobodyHome.with({ id: newId(), jobId: id, date, window })),
    },
    cancel: {
      label: 'Cancel job',
      icon: 'close-circle-outline',
      onPress: () => openSheet('cancel'),
    },
  };
  return jobStepsFor(person, job).map(step => ({ step, ...looks[step] }));
}
