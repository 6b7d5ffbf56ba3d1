import { devServer } from './dev-server-client';

/** Follows the adjustable clock of the dev server, as a real device follows network time. */
export class Clock {
  offsetMs = 0;

  async synchronize() {
    this.offsetMs = await devServer.getClockOffsetMs();
  }

  getTime() {
    return new Date(Date.now() + this.offsetMs);
  }
}
