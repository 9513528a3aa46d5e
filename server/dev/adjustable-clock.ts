import { Clock } from '../src/common/clock.js';

/** Runs at normal speed, `offsetMs` ahead of the system clock. */
export class AdjustableClock extends Clock {
    constructor(public offsetMs: number) {
        super();
    }

    now(): Date {
        return new Date(Date.now() + this.offsetMs);
    }
}
