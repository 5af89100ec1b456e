import type { ScreenProps } from '../../../shared/navigation';
import { JobLoader } from '../components/JobLoader';

export default function JobScreen({ route }: ScreenProps<'Job'>) {
  const { jobId } = route.params;
  return <JobLoader key={jobId} jobId={jobId} />;
}
