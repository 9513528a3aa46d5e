import { buildInstant } from '@/test/clock';
import { buildNewUser, buildTimedPauseUser, buildUser } from '@/test/factories';
import { getCheckInStatus, getRemainingFraction } from './check-in-status';

describe('getCheckInStatus', () => {
    it.each([
        ['15:59', 'ok'],
        ['16:00', 'overdue'],
        ['23:00', 'overdue'],
    ])('at %s gives %s for a deadline at 16:00', (time, expectedStatus) => {
        const nowMs = Date.parse(buildInstant(time));

        expect(getCheckInStatus(buildUser(), nowMs)).toBe(expectedStatus);
    });

    it.each([
        ['13:59', 'paused'],
        ['14:00', 'ok'],
        ['17:00', 'overdue'],
    ])(
        'at %s gives %s for a pause that ends at 14:00',
        (time, expectedStatus) => {
            const nowMs = Date.parse(buildInstant(time, 11));

            expect(getCheckInStatus(buildTimedPauseUser(), nowMs)).toBe(
                expectedStatus,
            );
        },
    );
});

describe('getRemainingFraction', () => {
    it.each([
        ['12:00', 1],
        ['14:30', 0.5],
        ['17:00', 0],
    ])(
        'at %s gives %d of a cycle from 13:00 to 16:00',
        (time, expectedFraction) => {
            const nowMs = Date.parse(buildInstant(time));

            expect(getRemainingFraction(buildUser(), nowMs)).toBe(
                expectedFraction,
            );
        },
    );

    it('gives 0 without a cycle', () => {
        expect(getRemainingFraction(buildNewUser(), Date.now())).toBe(0);
    });
});
