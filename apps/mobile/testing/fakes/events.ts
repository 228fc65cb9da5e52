export interface Events<Event> {
  on: (listener: (event: Event) => void) => { remove: () => void };
  emit: (event: Event) => void;
  count: () => number;
  clear: () => void;
}

/** One kind of native event. */
export function createEvents<Event>(): Events<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    on(listener) {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    },
    emit(event) {
      for (const listener of [...listeners]) listener(event);
    },
    count: () => listeners.size,
    clear: () => listeners.clear(),
  };
}
