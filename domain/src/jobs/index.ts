import type { Feature } from '../core';
import { Job } from './job';
import { addJobNote, JobNote } from './notes';
import { addAppliance, editAddress, editAppliance } from './onSite';
import { bookJob, editJob, jobsLeaveWithTheirCustomer } from './rules';
import { finishedTripsBecomeVisits, reportNobodyHome, Visit } from './visits';

export * from './arrival';
export * from './crew';
export * from './facts';
export * from './job';
export * from './notes';
export * from './onSite';
export * from './pastJobs';
export * from './rules';
export * from './search';
export * from './steps';
export * from './visits';

export const jobsFeature: Feature = {
  entities: [Job, Visit, JobNote],
  rules: [
    bookJob,
    editJob,
    reportNobodyHome,
    addJobNote,
    editAddress,
    addAppliance,
    editAppliance,
  ],
  reactions: [jobsLeaveWithTheirCustomer, finishedTripsBecomeVisits],
};
