/** An ISO 8601 instant in UTC. String order is chronological order. */
export type Timestamp = string;

export function isTimestamp(value: unknown): value is Timestamp {
  return typeof value === 'string' && !Number.isNaN(Date.parse(value));
}

export function getCurrentTimestamp(): Timestamp {
  return new Date().toISOString();
}
