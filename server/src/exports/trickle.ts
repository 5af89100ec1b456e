const longestSilenceMs = 2000;

/**
 * Gives out a text a character at a time while long work goes on, and then the rest.
 * Android gives up on a download that has been silent for ten seconds.
 */
export async function* trickled(text: string, work: AsyncIterator<unknown>) {
  const characters = [...text];
  let spokeAt = Date.now();
  while (!(await work.next()).done) {
    if (Date.now() - spokeAt < longestSilenceMs) continue;
    yield characters.shift() ?? '';
    spokeAt = Date.now();
  }
  yield characters.join('');
}
