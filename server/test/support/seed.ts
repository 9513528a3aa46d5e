import { runQuery } from '../../dev/local-database.js';
import { addMilliseconds, HOUR_MS } from '../../src/common/time.js';
import type { SleepHours } from '../../src/deadlines/sleep-hours.js';
import { buildRunningTimer } from '../../src/deadlines/timer-state.js';

export const SEEDED_RELATIVE_COUNT = 3;

export interface SeededUser {
    userId: string;
    deviceId: string;
    sessionToken: string;
}

interface SeedOptions {
    userCount: number;
    checkedInAt: Date;
    sleepHours?: SleepHours;
}

const INSERT_USERS = `
    with new_users as (
        insert into users (
            provider, subject, name, phone, status, sleep_hours,
            created_at, last_check_in_at, cycle_started_at,
            deadline_at, alert_at, next_event_at, pending_notifications
        )
        select 'google', gen_random_uuid(), 'Seeded', '+821012345678', 'ok', $2,
            $3, $3, $3, $4, $5, $6, $7
        from generate_series(1, $1)
        returning id
    ), new_relatives as (
        insert into relatives (user_id, name, relation, created_at, phone)
        select id, 'Relative', 'family', $3,
            '+8210' || (50000000 + nextval('relatives_sequence_number_seq'))
        from new_users, generate_series(1, ${SEEDED_RELATIVE_COUNT})
    )
    insert into devices (user_id, push_token, platform, last_seen_at, session_token_hash)
    select id, id, 'ios', $3, encode(sha256(id::text::bytea), 'hex')
    from new_users
    returning user_id as "userId", id as "deviceId", user_id as "sessionToken"`;

/** Inserts users on a 6 h cycle, each with a device and distinct relatives. */
export function seedUsers(
    databaseUrl: string,
    { userCount, checkedInAt, sleepHours }: SeedOptions,
): Promise<SeededUser[]> {
    const timer = buildRunningTimer(
        { cycleHours: 6, sleepHours: sleepHours ?? null },
        checkedInAt,
    );
    return runQuery<SeededUser>(databaseUrl, INSERT_USERS, [
        userCount,
        sleepHours,
        checkedInAt,
        timer.deadlineAt,
        timer.alertAt,
        timer.nextEventAt,
        JSON.stringify(timer.pendingNotifications),
    ]);
}

export function seedUsersDueAt(
    databaseUrl: string,
    userCount: number,
    alertAt: Date,
): Promise<SeededUser[]> {
    return seedUsers(databaseUrl, {
        userCount,
        checkedInAt: addMilliseconds(alertAt, -6.5 * HOUR_MS),
    });
}

export async function seedMemberships(
    databaseUrl: string,
    groupId: string,
    members: SeededUser[],
): Promise<void> {
    await runQuery(
        databaseUrl,
        `insert into memberships (group_id, user_id, display_name, role, joined_at)
        select $1, user_id, left(user_id::text, 8), 'member', now()
        from unnest($2::uuid[]) as user_id`,
        [groupId, members.map((member) => member.userId)],
    );
}
