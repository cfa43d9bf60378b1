export interface Listeners<Event> {
  subscribe(listener: (event: Event) => void): () => void;
  emit(event: Event): void;
}

export function createListeners<Event = void>(): Listeners<Event> {
  const listeners = new Set<(event: Event) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}

/** Returns a promise that stays pending, to hold a screen in its waiting state. */
export function createPendingPromise(): Promise<never> {
  return new Promise(() => undefined);
}
