const DECIMAL_PATTERN = /^\s*\d+(?:\.\d+)?\s*$/;
const ISO_DATE_PATTERN = /^\d{4}-\d\d-\d\d/;

// The file does not state its unit. The magnitude does: 1e11 is the year 5138 in seconds, and 1973 in milliseconds.
const MIN_MILLISECONDS = 1e11;
const MIN_MICROSECONDS = 1e14;
const MAX_MICROSECONDS = 1e16;

function convertToMilliseconds(value: number): number {
  if (value < MIN_MILLISECONDS) {
    return value * 1000;
  }
  if (value < MIN_MICROSECONDS) {
    return value;
  }
  return value < MAX_MICROSECONDS ? value / 1000 : NaN;
}

/**
 * Converts epoch seconds, milliseconds or microseconds, or an ISO 8601 date, to integer epoch milliseconds.
 * Returns `undefined` for any other `text`, and for 0, which browsers write when they have no date.
 */
export function parseTimestamp(text: string): number | undefined {
  let timestamp = NaN;
  if (DECIMAL_PATTERN.test(text)) {
    timestamp = convertToMilliseconds(Number(text));
  } else if (ISO_DATE_PATTERN.test(text)) {
    timestamp = Date.parse(text);
  }
  return timestamp > 0 ? Math.floor(timestamp) : undefined;
}
