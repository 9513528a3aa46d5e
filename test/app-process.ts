import type { GroupDetailDto, RelativeDto } from '@/src/api/generated/client';
import { startRuntime } from '@/src/root/start-runtime';
import { clearStoredState } from '@/src/features/auth/stored-state';
import type { User } from '@/src/features/user/user-cache';
import { applyDeviceLocale } from '@/src/i18n/i18n';
import { useAuthStore } from '@/src/stores/auth-store';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { AppState, type AppStateStatus } from 'react-native';
import { clearTimers, runAndFlush } from './clock';
import { readStorageEntries, services } from './device';
import { buildRelative, buildUser, SESSION } from './factories';
import {
    abortPendingRequests,
    mockResponse,
    mockUserResponse,
} from './http-mock';

export interface Account {
    user?: User;
    relatives?: RelativeDto[];
    groups?: GroupDetailDto[];
    isSignedIn?: boolean;
}

let stopRuntime: (() => void) | undefined;

/** Mocks the responses that read the account, and stores its session. */
export async function prepareAccount({
    user = buildUser(),
    relatives = [buildRelative()],
    groups = [],
    isSignedIn = true,
}: Account = {}): Promise<void> {
    mockUserResponse('GET /me', user);
    mockResponse('GET /relatives', relatives);
    mockResponse('GET /groups', groups);
    groups.forEach((group) => mockResponse(`GET /groups/${group.id}`, group));
    mockResponse(`PATCH /devices/${SESSION.deviceId}`);
    if (isSignedIn) {
        await services.tokenStorage.writeSession(SESSION);
    }
}

export function startProcess(appState: AppStateStatus): void {
    AppState.currentState = appState;
    applyDeviceLocale();
    stopRuntime = startRuntime({
        apiUrl: 'https://api.example.test',
        services,
    });
}

/** Discards memory, timers and requests. Completed storage writes remain. */
export async function stopProcess(): Promise<void> {
    const storageEntries = await readStorageEntries();
    stopRuntime?.();
    stopRuntime = undefined;
    useAuthStore.setState(useAuthStore.getInitialState());
    await runAndFlush(abortPendingRequests);
    await clearStoredState();
    clearTimers();
    await AsyncStorage.clear();
    await AsyncStorage.multiSet(storageEntries);
}

/** Starts the app without a React tree, and loads the account once. */
export async function startHeadlessApp(account?: Account): Promise<void> {
    await prepareAccount(account);
    startProcess('background');
    await services.backgroundRefresh.runTask();
}

export async function restartHeadlessApp(): Promise<void> {
    await stopProcess();
    startProcess('background');
}
