import {
  lazy,
  Suspense,
  useDeferredValue,
  type ComponentType,
  type ReactNode,
} from 'react';

/** A component whose code is fetched when it is first drawn. */
export function loadable<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
) {
  let loaded = false;
  const Loaded: ComponentType<Props> = lazy(() =>
    load().finally(() => (loaded = true)),
  );

  return function Loadable(props: Props & { fallback: ReactNode }) {
    // React holds a Suspense fallback for 300 ms, however soon the code comes.
    // A deferred render that waits for the same code has no such minimum.
    const wanted = useDeferredValue(true, loaded);
    return (
      <Suspense fallback={props.fallback}>
        {wanted ? <Loaded {...props} /> : props.fallback}
      </Suspense>
    );
  };
}
