export type Seconds = number;
export type Milliseconds = number;
/** A count of samples a channel, at `SAMPLE_RATE`. */
export type Frames = number;
export type Bytes = number;
export type Hertz = number;
/** A factor on amplitude, where 1 leaves it as it is. */
export type Gain = number;
/** A moment on the wall clock, in milliseconds since 1970. */
export type Instant = number;

/** Files and contexts share one rate, because the phone library resamples poorly. */
export const SAMPLE_RATE: Hertz = 48_000;
