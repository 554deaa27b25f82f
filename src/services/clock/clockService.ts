export interface ClockService {
  getNow(): number;
  /** Returns an IANA time zone name. */
  getTimeZone(): string;
}
