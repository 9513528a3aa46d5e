import { LRUCache } from 'lru-cache';
import { IANAZone, type Zone } from 'luxon';
import { MINUTE_MS } from './time.js';

/** Every phone number is Korean, so texts give times in this zone. */
export const SERVICE_TIME_ZONE = 'Asia/Seoul';

/** A time zone changes its offset only on a quarter hour. */
const OFFSET_INTERVAL_MS = 15 * MINUTE_MS;

/** Luxon asks Intl for every offset, which takes a tenth of a check-in's time. */
class CachingZone extends IANAZone {
    private readonly offsets = new LRUCache<number, number>({
        max: 1000,
        memoMethod: (timeMs): number => super.offset(timeMs),
    });

    override offset(timeMs: number): number {
        return this.offsets.memo(timeMs - (timeMs % OFFSET_INTERVAL_MS));
    }
}

const zones = new LRUCache<string, Zone>({
    max: 100,
    memoMethod: (name): Zone => new CachingZone(name),
});

export function getTimeZone(name: string): Zone {
    return zones.memo(name);
}
