import type { DeadlinesService } from '../src/deadlines/deadlines.service.js';

/** Repeats, because a pass skips the users that the background pass has locked. */
export async function drainDueEvents(
    deadlinesService: DeadlinesService,
): Promise<void> {
    while ((await deadlinesService.getBacklogAgeMs()) !== null) {
        await deadlinesService.processDueUsers();
    }
}
