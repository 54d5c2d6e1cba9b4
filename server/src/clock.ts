export interface Clock {
  getCurrentTime(): Date;
}

export const systemClock: Clock = {
  getCurrentTime: () => new Date(),
};

export function getEpochSeconds(date: Date): number {
  return Math.floor(date.getTime() / 1000);
}
