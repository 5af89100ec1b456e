import { useDirectory } from '../hooks/useDirectory';

/** Keeps the directory ready from the start, so that nobody waits for it with a caller on the line. */
export default function DirectoryKeeper() {
  useDirectory();
  return null;
}
