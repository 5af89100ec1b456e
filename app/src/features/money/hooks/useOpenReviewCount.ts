import { reviewCases } from '@pilotlight/domain';
import { useRows } from '../../../services/sync';

export const useOpenReviewCount = () =>
  useRows(rows => reviewCases(rows, 'open').length, []);
