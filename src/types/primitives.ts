import * as v from 'valibot';

/** A local Gregorian date, `YYYY-MM-DD`. Keys sort chronologically as strings. */
export const DateKeySchema = v.pipe(v.string(), v.isoDate());
export type DateKey = v.InferOutput<typeof DateKeySchema>;

/** A UTC instant in the format of `Date.toISOString`. */
export const TimestampSchema = v.pipe(v.string(), v.isoTimestamp());
export type Timestamp = v.InferOutput<typeof TimestampSchema>;

export const CountSchema = v.pipe(v.number(), v.integer(), v.minValue(0));

export type Unsubscribe = () => void;
