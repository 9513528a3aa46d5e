import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 10;

export async function waitUntil(
    condition: () => boolean | Promise<boolean>,
    timeoutMs = 80_000,
): Promise<void> {
    const deadlineMs = Date.now() + timeoutMs;
    while (!(await condition())) {
        if (Date.now() > deadlineMs) {
            throw new Error(
                `Still false after ${timeoutMs} ms: ${condition.toString()}`,
            );
        }
        await setTimeout(POLL_INTERVAL_MS);
    }
}
