import '@shopify/flash-list/jestSetup';
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/lib/module/mock'),
);

// The test renderer has no native views, and these libraries warn when they find no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));
jest.mock(
  'react-native-reanimated/lib/module/platformFunctions/findNodeHandle',
  () => ({ findNodeHandle: () => 1 }),
);

// React Native defines navigator at startup, and Storybook reads it.
Object.defineProperty(globalThis, 'navigator', {
  configurable: true,
  value: { product: 'ReactNative', userAgent: '' },
});

// React Native defines these at startup too. Jest's fake timers replace them.
globalThis.requestIdleCallback = callback => Number(setTimeout(callback));
globalThis.cancelIdleCallback = callbackId => clearTimeout(callbackId);

// The preset makes this a jest.fn, which would record the calls that React makes for every component.
Object.assign(Reflect.get(globalThis, 'performance'), { now: Date.now });

// Development React captures a stack for every element. Jest raises the limit from Node's 10 frames to 100.
Error.stackTraceLimit = 10;
