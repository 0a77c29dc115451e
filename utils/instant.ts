/** Formats epoch milliseconds as the API's ISO 8601 instant. */
export function toInstant(timestampMs: number): string;
export function toInstant(timestampMs: number | null): string | null;
export function toInstant(timestampMs: number | null): string | null {
  return timestampMs === null ? null : new Date(timestampMs).toISOString();
}
