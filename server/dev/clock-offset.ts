import { runQuery } from './local-database.js';

// The offset is stored with the data. If a restart reset it, the stored
// deadlines would lie in the clock's future.

export async function loadClockOffsetMs(databaseUrl: string): Promise<number> {
    await runQuery(
        databaseUrl,
        'create table if not exists dev_clock_advances (duration_ms bigint not null)',
    );
    const [{ sum }] = await runQuery<{ sum: string | null }>(
        databaseUrl,
        'select sum(duration_ms) from dev_clock_advances',
    );
    return Number(sum);
}

export async function saveClockAdvance(
    databaseUrl: string,
    durationMs: number,
): Promise<void> {
    await runQuery(databaseUrl, 'insert into dev_clock_advances values ($1)', [
        durationMs,
    ]);
}
