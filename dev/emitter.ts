import type { Unsubscribe } from '../src/services/system/systemService';

type Emitter<TEvent> = {
  addListener(listener: (event: TEvent) => void): Unsubscribe;
  emit(event: TEvent): void;
};

export function createEmitter<TEvent = void>(): Emitter<TEvent> {
  const listeners = new Set<(event: TEvent) => void>();
  return {
    addListener(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (event) => listeners.forEach((listener) => listener(event)),
  };
}
