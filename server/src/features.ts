import { accountingFeature } from './accounting';
import { addOnsFeature } from './addons';
import { alertsFeature } from './alerts';
import { authFeature } from './auth';
import { deletionFeature } from './deletion';
import { dispatchFeature } from './dispatch';
import { exportsFeature } from './exports';
import { bookingFeature } from './booking';
import { cardsFeature } from './cards';
import type { ServerFeature } from './feature';
import { historyFeature } from './history';
import { importsFeature } from './imports';
import { invoicesFeature } from './invoices';
import { leadsFeature } from './leads';
import { moneyFeature } from './money';
import { jobsFeature } from './jobs';
import { paymentsFeature } from './payments';
import { payrollFeature } from './payroll';
import { peopleFeature } from './people';
import { photosFeature } from './photos';
import { sendingFeature } from './sending';
import { syncFeature } from './sync';
import { textsFeature } from './texts';
import { warrantyFeature } from './warranty';
import { timeFeature } from './time';

export const features: ServerFeature[] = [
  accountingFeature,
  addOnsFeature,
  alertsFeature,
  authFeature,
  bookingFeature,
  cardsFeature,
  jobsFeature,
  deletionFeature,
  dispatchFeature,
  exportsFeature,
  historyFeature,
  importsFeature,
  invoicesFeature,
  leadsFeature,
  moneyFeature,
  paymentsFeature,
  payrollFeature,
  peopleFeature,
  photosFeature,
  sendingFeature,
  syncFeature,
  textsFeature,
  warrantyFeature,
  timeFeature,
];
