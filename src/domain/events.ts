import { createNanoEvents } from 'nanoevents';

export type Unsubscribe = () => void;

/** The listening side of an emitter. `Events` maps each event name to its listener type. */
export interface Subscribable<Events> {
  on<Name extends keyof Events>(name: Name, listener: Events[Name]): Unsubscribe;
}

export interface Emitter<Events> extends Subscribable<Events> {
  /** Calls every listener synchronously. */
  emit<Name extends keyof Events>(
    name: Name,
    ...args: Events[Name] extends (...args: infer Args) => void ? Args : never
  ): void;
}

/** Returns an emitter whose methods are bound, so `on` can be exposed without `emit`. */
export function createEmitter<Events>(): Emitter<Events> {
  const emitter = createNanoEvents();
  return { on: emitter.on.bind(emitter), emit: emitter.emit.bind(emitter) } as Emitter<Events>;
}
