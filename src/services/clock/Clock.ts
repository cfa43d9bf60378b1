import type { ZonedTime } from '@domain/time/zonedTime';

export interface Clock {
  getNow(): ZonedTime;
}
