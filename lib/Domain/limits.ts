/** Largest magnitude of a counter value, bound, target or delta. */
export const MAX_VALUE = 999_999_999_999;
export const MAX_STEP = 1000;

/** Name lengths, in code points. */
export const MAX_DISPLAY_NAME_LENGTH = 30;
export const MAX_COUNTER_NAME_LENGTH = 60;
export const MAX_GROUP_NAME_LENGTH = 40;
export const MAX_API_KEY_LABEL_LENGTH = 40;

export const FREE_COUNTER_LIMIT = 10;
/** Includes the owner. */
export const FREE_MEMBER_LIMIT = 3;
export const FREE_HISTORY_DAYS = 30;

export const MAX_OPERATIONS_PER_REQUEST = 100;
export const MAX_SEND_TRIES = 10;
export const MAX_REQUEST_BYTES = 64 * 1024;

export const MAX_MILESTONES = 20;
export const MAX_MILESTONE_DAYS = 36_500;
export const MAX_PAST_STREAKS = 50;
export const MIN_YEAR = 1900;
export const MAX_YEAR = 2200;

export const MAX_GROUPS = 100;
/** Per member and counter. */
export const MAX_REMINDERS = 10;
export const MAX_REMINDER_OFFSET_MINUTES = 365 * 24 * 60;

export const MAX_API_KEYS = 20;
export const API_REQUESTS_PER_MINUTE = 60;

export const INVITE_LIFETIME_DAYS = 30;
/** A link is reused until this many days remain, so a counter has at most two live links per role. */
export const INVITE_RENEWAL_DAYS = 7;
export const DELETED_COUNTER_RETENTION_DAYS = 30;
