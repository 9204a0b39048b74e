export interface Store<State> {
  get(): State;
  set(changes: Partial<State>): void;
  subscribe(listener: () => void): () => void;
}

/** Observable state that survives a reload of the page. */
export function createStore<State extends object>(
  name: string,
  initial: State,
): Store<State> {
  const key = `simulator.${name}`;
  const listeners = new Set<() => void>();
  let state: State = {
    ...initial,
    ...JSON.parse(localStorage.getItem(key) ?? '{}'),
  };
  return {
    get: () => state,
    set(changes) {
      state = { ...state, ...changes };
      localStorage.setItem(key, JSON.stringify(state));
      [...listeners].forEach(listener => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function onChange<State, Key extends keyof State>(
  store: Store<State>,
  key: Key,
  listener: (value: State[Key]) => void,
): () => void {
  let last = store.get()[key];
  return store.subscribe(() => {
    if (store.get()[key] !== last) {
      last = store.get()[key];
      listener(last);
    }
  });
}
