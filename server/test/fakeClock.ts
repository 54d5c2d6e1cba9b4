export function createFakeClock(initialTime = '2027-01-11T07:00:00Z') {
  let currentTimeMs = new Date(initialTime).getTime();

  return {
    getCurrentTime: () => new Date(currentTimeMs),
    setTime(time: string) {
      currentTimeMs = new Date(time).getTime();
    },
    advanceTime(durationMs: number) {
      currentTimeMs += durationMs;
    },
  };
}
