import { addOnsFeature } from './addons';
import { alertsFeature } from './alerts';
import { bookingFeature } from './booking';
import { Rulebook } from './core';
import { counterFeature } from './counter';
import { customersFeature } from './customers';
import { deletionFeature } from './deletion';
import { dispatchFeature } from './dispatch';
import { invoicesFeature } from './invoices';
import { jobsFeature } from './jobs';
import { leadsFeature } from './leads';
import { partsFeature } from './parts';
import { paymentsFeature } from './payments';
import { payrollFeature } from './payroll';
import { peopleFeature } from './people';
import { photosFeature } from './photos';
import { shopFeature } from './shop';
import { textsFeature } from './texts';
import { warrantyFeature } from './warranty';
import { timeFeature } from './time';

/** A feature comes after those that it builds on. */
export const rulebook = new Rulebook([
  shopFeature,
  peopleFeature,
  customersFeature,
  jobsFeature,
  photosFeature,
  dispatchFeature,
  invoicesFeature,
  paymentsFeature,
  alertsFeature,
  addOnsFeature,
  textsFeature,
  bookingFeature,
  leadsFeature,
  partsFeature,
  counterFeature,
  warrantyFeature,
  timeFeature,
  payrollFeature,
  deletionFeature,
]);
