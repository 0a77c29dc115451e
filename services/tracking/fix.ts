/** One GPS reading. */
export interface Fix {
  timestampMs: number;
  lat: number;
  lon: number;
  accuracyM: number;
  speedMps: number | null;
  /** Degrees clockwise from north. */
  bearing: number | null;
}

/** A fix with a larger `accuracyM` is stored but never used for stop detection. */
export const MAX_USABLE_ACCURACY_M = 50;
