// React Native provides these globals, but its type definitions omit them.
declare function requestIdleCallback(callback: () => void): number;
declare function cancelIdleCallback(callbackId: number): void;
