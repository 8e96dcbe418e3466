import { EventEmitter } from 'expo';

/**
 * Registers a stand-in for the Kotlin module `moduleName`, where `requireNativeModule` looks for it.
 * Call it before loading an adapter. Each of `functionNames` is a Jest mock; `emit` sends an event.
 */
export function installFakeExpoModule(moduleName: string, functionNames: string[]) {
  const emitter = new EventEmitter<Record<string, jest.Mock>>();
  // jest-expo hands out a copy of the module's own properties, so the methods are bound.
  const nativeModule = {
    ...Object.fromEntries(functionNames.map((name) => [name, jest.fn()])),
    addListener: emitter.addListener.bind(emitter),
    emit: emitter.emit.bind(emitter),
  };
  Object.assign(globalThis.expo.modules, { [moduleName]: nativeModule });
  return nativeModule;
}
