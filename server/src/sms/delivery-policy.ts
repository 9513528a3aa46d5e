import { DAY_MS } from '../common/time.js';

/** The first attempt and 3 retries. */
export const MAX_ATTEMPT_COUNT = 4;

/** How long after an alert opens the server keeps trying to send its texts. */
export const ALERT_DELIVERY_WINDOW_MS = DAY_MS;
