export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Milliseconds as the API writes them. A missing time stays null. */
export const isoTime = (ms) => (ms == null ? null : new Date(ms).toISOString());

/** The calendar date (YYYY-MM-DD) in UTC at that instant. */
export const utcDate = (ms) => isoTime(ms).slice(0, 10);

export const addDays = (date, days) => utcDate(Date.parse(date) + days * DAY);
