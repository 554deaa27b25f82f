import type { SystemService, Unsubscribe } from '../src/services/system/systemService';
import { createEmitter } from './emitter';

export type FakeSystem = SystemService & { emitForeground(): void; emitUrl(url: string): void };

function combineUnsubscribes(...unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}

/** Extends `baseSystem` with foreground and link events that can be emitted on demand. */
export function createFakeSystem(baseSystem: Omit<SystemService, 'addUrlListener'>): FakeSystem {
  const foregroundEmitter = createEmitter();
  const urlEmitter = createEmitter<string>();
  return {
    ...baseSystem,
    addForegroundListener: (listener) =>
      combineUnsubscribes(
        baseSystem.addForegroundListener(listener),
        foregroundEmitter.addListener(listener),
      ),
    addUrlListener: urlEmitter.addListener,

    emitForeground: foregroundEmitter.emit,
    emitUrl: urlEmitter.emit,
  };
}
