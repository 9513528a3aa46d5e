import { App } from '@/src/root/App';
import { cleanup, render } from '@testing-library/react-native';
import {
    prepareAccount,
    startProcess,
    stopProcess,
    type Account,
} from './app-process';
import { flushUpdates } from './clock';
import { services } from './device';

async function launchApp(): Promise<void> {
    startProcess('active');
    await render(<App services={services} />);
    await flushUpdates();
}

/** Launches the whole app and waits for its first responses. */
export async function renderApp(account?: Account): Promise<void> {
    await prepareAccount(account);
    await launchApp();
}

/** Kills the app and launches it again on the same device. */
export async function restartApp(): Promise<void> {
    await cleanup();
    await stopProcess();
    await launchApp();
}
