export const LIMIT_MINUTES = { minimum: 5, maximum: 600, step: 5 };
export const DEFAULT_LIMIT_MIN = 30;

export const UNLOCK_DURATIONS_MIN = [15, 30] as const;
export const HOLD_DURATION_SECONDS = 3;
export const UNLOCK_REQUEST_MAX_AGE_MIN = 2;
export const WINDOW_WARNING_LEAD_MIN = 2;

/** iOS shields nothing, without an error, when one collection has more tokens. */
export const MAX_TOKENS_PER_KIND = 50;

export const MAX_LOG_ENTRIES = 1000;
