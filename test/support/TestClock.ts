import { addSeconds } from 'date-fns/addSeconds';

/** A Monday morning. */
export const TEST_START_TIME = new Date('2026-03-02T09:00:00Z');

export class TestClock {
  constructor(private currentTime = TEST_START_TIME) {}

  readonly getCurrentTime = (): Date => this.currentTime;

  advanceSeconds(seconds: number): void {
    this.currentTime = addSeconds(this.currentTime, seconds);
  }

  setTime(time: Date): void {
    this.currentTime = time;
  }
}
