import { describe, expect, it } from 'vitest';
import { getTimeZone } from './time-zone.js';

describe('getTimeZone', () => {
    it.each([
        ['America/New_York', '2027-03-14T07:00Z', [-300, -240]],
        ['Australia/Lord_Howe', '2027-10-02T15:30Z', [630, 660]],
    ])(
        'changes the offset of %s exactly at %s',
        (name, instant, expectedOffsets) => {
            const zone = getTimeZone(name);
            const changeMs = Date.parse(instant);

            expect([zone.offset(changeMs - 1), zone.offset(changeMs)]).toEqual(
                expectedOffsets,
            );
        },
    );
});
