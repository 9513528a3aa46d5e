import { EventEmitter } from 'node:events';

// jest-expo imitates Expo Go, where push tokens and tasks are unavailable.
jest.mock('expo', () => ({
    ...jest.requireActual('expo'),
    isRunningInExpoGo: () => false,
}));

/**
 * Puts `members` where requireNativeModule looks for a native module, so that
 * the package's own JavaScript runs on top of them. A package resolves its
 * native module on import, so a test must import the fake before the adapter.
 *
 * Returns the emitter that sends the module's events to JavaScript.
 */
export function installNativeModule(
    moduleName: string,
    members: object,
): EventEmitter {
    const emitter = new EventEmitter();
    globalThis.expo.modules[moduleName] = {
        ...members,
        __expo_module_name__: moduleName,
        addListener(eventName: string, listener: () => void) {
            emitter.on(eventName, listener);
            return { remove: () => emitter.off(eventName, listener) };
        },
    };
    return emitter;
}
