/** One to three integers: the format of both an app version and an iOS version. */
export const VERSION_PATTERN = /^\d{1,9}(\.\d{1,9}){0,2}$/;
