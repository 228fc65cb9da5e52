import { createEvents } from './events.ts';

const changes = createEvents<object>();
let isConnected: boolean | null = true;
let shouldPoll = (): boolean => true;

export const network = {
  /** Null is a system that does not know yet. The event comes twice. */
  set(next: boolean | null): void {
    isConnected = next;
    changes.emit({ isConnected, isInternetReachable: false });
    changes.emit({ isConnected, isInternetReachable: false });
  },
  pollsGoogle: (): boolean => shouldPoll(),
  reset(): void {
    changes.clear();
    isConnected = true;
  },
};

export const netInfo = {
  default: {
    configure({ reachabilityShouldRun = shouldPoll }): void {
      shouldPoll = reachabilityShouldRun;
    },
    addEventListener(listener: (state: object) => void): () => void {
      listener({ isConnected, isInternetReachable: null });
      return changes.on(listener).remove;
    },
  },
};
