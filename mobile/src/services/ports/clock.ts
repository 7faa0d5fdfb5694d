export interface Clock {
  /** Milliseconds since 1970. */
  now(): number;
  /** The phone's IANA zone at this moment. */
  timeZone(): string;
}
