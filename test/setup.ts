import './native-module-mocks';

import { cleanup } from '@testing-library/react-native';
import { format } from 'node:util';
import { stopProcess } from './app-process';
import { TEST_START_TIME } from './clock';
import { resetDevice } from './device';
import { getUnmockedRoutes, resetHttpMock } from './http-mock';

let consoleMessages: string[] = [];

function recordConsoleMessage(...args: unknown[]) {
    consoleMessages.push(format(...args));
}

beforeEach(async () => {
    jest.useFakeTimers({
        now: new Date(TEST_START_TIME),
        doNotFake: ['nextTick', 'queueMicrotask'],
    });
    consoleMessages = [];
    jest.spyOn(console, 'error').mockImplementation(recordConsoleMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordConsoleMessage);
    resetHttpMock();
    await resetDevice();
});

afterEach(async () => {
    await cleanup();
    await stopProcess();

    expect(getUnmockedRoutes()).toEqual([]);
    expect(consoleMessages).toEqual([]);
});
