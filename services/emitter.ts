export type Unsubscribe = () => void;

interface Emitter<Value> {
  emit(value: Value): void;
  subscribe(listener: (value: Value) => void): Unsubscribe;
}

/** The latest value that was emitted with no listener is delivered to the next one that subscribes. */
export function createEmitter<Value extends object>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();
  let undeliveredValue: Value | null = null;

  function emit(value: Value): void {
    undeliveredValue = listeners.size === 0 ? value : null;
    listeners.forEach((listener) => listener(value));
  }

  return {
    emit,
    subscribe(listener) {
      listeners.add(listener);
      if (undeliveredValue) emit(undeliveredValue);
      return () => void listeners.delete(listener);
    },
  };
}
