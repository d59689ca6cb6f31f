/** A second tap within this interval is taken for an accidental repeat of the first. */
export const DOUBLE_TAP_INTERVAL_MS = 400;
