/** Values of `error.code` for the open failures that have a key under `errors` in the locales. */
export const OPEN_ERROR_CODES = { corrupt: "corrupt", tooNew: "tooNew" };
