import type { Relative, SmsLog } from '../database/schema/index.js';

/** Whether `log` is a text to the current number of `relative`. */
export function isAddressedTo(
    log: SmsLog,
    relative: Pick<Relative, 'id' | 'phoneVersion'>,
): boolean {
    return (
        log.relativeId === relative.id &&
        log.phoneVersion === relative.phoneVersion
    );
}
