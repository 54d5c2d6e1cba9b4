// The globals that React Native provides and the bare VM lacks. Evaluated before each program.
/* global print, globalThis */
const storedItems = new Map();

Object.assign(globalThis, {
  window: globalThis,
  console: { log: print, warn: print, error: print },
  // The VM ignores a timer's delay, so a cache's expiry would run at once.
  setTimeout: (callback, delayMs) => (delayMs ? 0 : setImmediate(callback)),
  clearTimeout() {},
  // A phone formats numbers in native code, which is therefore not timed.
  Intl: {
    NumberFormat: class {
      format = String;
      resolvedOptions = () => ({ locale: 'en' });
    },
  },
  // AsyncStorage's portable implementation keeps its items here.
  localStorage: {
    getItem: key => storedItems.get(key) ?? null,
    setItem: (key, value) => storedItems.set(key, value),
    removeItem: key => storedItems.delete(key),
    key: index => [...storedItems.keys()][index],
    get length() {
      return storedItems.size;
    },
  },
});

// The app's VM has these two.
Promise.allSettled = promises =>
  Promise.all(
    promises.map(promise =>
      Promise.resolve(promise).then(
        value => ({ status: 'fulfilled', value }),
        reason => ({ status: 'rejected', reason }),
      ),
    ),
  );

// eslint-disable-next-line no-extend-native
Object.defineProperty(Array.prototype, 'at', {
  value(index) {
    return this[index < 0 ? this.length + index : index];
  },
});
