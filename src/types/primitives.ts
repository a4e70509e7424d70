import * as v from 'valibot';

// A launch validates thousands of these values, and one predicate costs less than a `v.pipe`.
function createPatternSchema(pattern: RegExp) {
  return v.custom<string>(
    value => typeof value === 'string' && pattern.test(value),
    ({ received }) => `Expected a match of ${pattern}, received ${received}`,
  );
}

/** A local Gregorian date, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export const DateKeySchema = createPatternSchema(v.ISO_DATE_REGEX);
export type DateKey = string;

/** The output of `Date.toISOString`. Timestamps sort chronologically as strings. */
export const TimestampSchema = createPatternSchema(
  /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])T(?:[01]\d|2[0-3]):[0-5]\d:[0-5]\d\.\d{3}Z$/,
);
export type Timestamp = string;

export const CountSchema = v.custom<number>(
  value => typeof value === 'number' && Number.isInteger(value) && value >= 0,
  ({ received }) => `Expected a non-negative integer, received ${received}`,
);

export type Unsubscribe = () => void;
