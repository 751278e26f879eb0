export const MAX_FOLDER_DEPTH = 64;

// Lengths are in UTF-16 code units.
export const MAX_URL_LENGTH = 65_536;
export const MAX_TITLE_LENGTH = 4_096;
export const MAX_ID_LENGTH = 128;

/** The largest value that `Date` accepts. */
export const MAX_TIMESTAMP_MS = 8_640_000_000_000_000;
