/** State that React can follow with `useSyncExternalStore`. */
export class Observable<State extends object> {
  private readonly listeners = new Set<() => void>();

  constructor(private state: State) {}

  get = (): State => this.state;

  subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => {
      this.listeners.delete(listener);
    };
  };

  set(values: Partial<State>) {
    const keys = Object.keys(values) as (keyof State)[];
    if (keys.every(key => values[key] === this.state[key])) return;
    this.state = { ...this.state, ...values };
    this.listeners.forEach(listener => listener());
  }
}
