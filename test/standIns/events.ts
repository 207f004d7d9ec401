import { EventEmitter } from 'node:events';

/** `on` has a port's form: it returns its own way to unsubscribe. */
export function createEvents() {
  const emitter = new EventEmitter().setMaxListeners(0);
  return {
    on: (name) => (listener) => {
      emitter.on(name, listener);
      return () => void emitter.off(name, listener);
    },
    emit: (name, ...values) => void emitter.emit(name, ...values),
    clear: () => void emitter.removeAllListeners(),
  };
}
