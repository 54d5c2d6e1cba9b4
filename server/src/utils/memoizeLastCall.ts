/** Returns the previous result while every argument is identical to that of the previous call. */
export function memoizeLastCall<Arguments extends unknown[], Result>(
  computeResult: (...args: Arguments) => Result,
): (...args: Arguments) => Result {
  let lastCall: { args: Arguments; result: Result } | undefined;

  return (...args) => {
    const isRepeated =
      lastCall?.args.length === args.length &&
      lastCall.args.every((value, index) => value === args[index]);
    if (!lastCall || !isRepeated) {
      lastCall = { args, result: computeResult(...args) };
    }
    return lastCall.result;
  };
}
