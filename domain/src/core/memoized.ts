/** Keeps every answer for good, so it is for keys of which there are only a few, such as entities. */
export function memoized<Key, Answer>(workOut: (key: Key) => Answer) {
  const answers = new Map<Key, Answer>();
  return (key: Key): Answer => {
    let answer = answers.get(key);
    if (answer === undefined) answers.set(key, (answer = workOut(key)));
    return answer;
  };
}
