import { useIsLoaded } from '../../../services/sync';
import { useDirectory } from '../hooks/useDirectory';

function Follower() {
  useDirectory();
  return null;
}

/** Keeps the directory ready from the start, so that nobody waits for it with a caller on the line. */
export default function DirectoryKeeper() {
  return useIsLoaded() && <Follower />;
}
