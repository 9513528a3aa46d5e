export interface BackgroundRefresh {
    /** Runs `task` periodically while the app is not in the foreground. */
    register(task: () => Promise<void>): Promise<void>;
}
