import type { Clock } from '@twofold/mobile/src/services/ports/clock';

/** A clock that moves only when it is told to. */
export class ManualClock implements Clock {
  private time: number;

  constructor(
    instant = '2027-03-10T09:00:00Z',
    public zone = 'Europe/Berlin',
  ) {
    this.time = Date.parse(instant);
  }

  now(): number {
    return this.time;
  }

  timeZone(): string {
    return this.zone;
  }

  set(instant: string): void {
    this.time = Date.parse(instant);
  }

  advance(milliseconds: number): void {
    this.time += milliseconds;
  }
}
