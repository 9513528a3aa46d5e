import { act } from '@testing-library/react-native';

const TIME_STEP_MS = 250;

// The longest chain of response, render, effect and further request.
const FLUSH_ROUND_COUNT = 6;

/** Builds the ISO string of an `HH:mm` time in Seoul in January 2027. */
export function buildInstant(time: string, dayOfMonth = 8): string {
    const day = String(dayOfMonth).padStart(2, '0');
    return new Date(`2027-01-${day}T${time}+09:00`).toISOString();
}

export const TEST_START_TIME = buildInstant('14:00');

async function advanceTimers(durationMs: number): Promise<void> {
    await act(async () => jest.advanceTimersByTime(durationMs));
}

/** Runs pending promises, renders and effects without moving the clock. */
export async function flushUpdates(): Promise<void> {
    for (let round = 0; round < FLUSH_ROUND_COUNT; round++) {
        await advanceTimers(0);
    }
}

export async function runAndFlush(action: () => unknown): Promise<void> {
    await act(async () => action());
    await flushUpdates();
}

/** Advances in steps, so that the timers which effects start also fire. */
export async function advanceTime(durationMs: number): Promise<void> {
    const endMs = Date.now() + durationMs;
    while (Date.now() < endMs) {
        await advanceTimers(Math.min(TIME_STEP_MS, endMs - Date.now()));
    }
    await flushUpdates();
}

/** Sets the clock to `instant` without firing the timers in between. */
export async function setClockTime(instant: string): Promise<void> {
    jest.setSystemTime(Date.parse(instant) - TIME_STEP_MS);
    await advanceTime(TIME_STEP_MS);
}

/** Unlike jest.clearAllTimers, it leaves the clock at its current time. */
export function clearTimers(): void {
    const nowMs = Date.now();
    jest.clearAllTimers();
    jest.setSystemTime(nowMs);
}
