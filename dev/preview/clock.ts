/** Makes `new Date()` and `Date.now()` return `convertTime` of the real time. */
export function installClock(
  convertTime: (realTimeMs: number) => number,
): void {
  const getRealTime = Date.now;

  Date.now = () => convertTime(getRealTime());
  globalThis.Date = new Proxy(Date, {
    construct: (RealDate, parameters) =>
      Reflect.construct(
        RealDate,
        parameters.length === 0 ? [Date.now()] : parameters,
      ),
  });
}
