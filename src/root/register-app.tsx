import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { App } from './App';
import { startRuntime, type AppSettings } from './start-runtime';

/** Call once while the entry file loads. `overlay` renders above the screens. */
export function registerApp(settings: AppSettings, overlay?: ReactNode): void {
    void preventAutoHideAsync();
    startRuntime(settings);
    registerRootComponent(() => (
        <App services={settings.services}>{overlay}</App>
    ));
}
