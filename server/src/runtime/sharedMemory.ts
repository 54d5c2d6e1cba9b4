import { types } from 'node:util';

export function copyToSharedMemory<View extends NodeJS.TypedArray>(
  view: View,
): View {
  const buffer = new SharedArrayBuffer(view.byteLength);
  new Uint8Array(buffer).set(
    new Uint8Array(view.buffer, view.byteOffset, view.byteLength),
  );
  return Reflect.construct(view.constructor, [buffer]);
}

/**
 * Replaces each typed array in `container` and in its nested objects with a copy on its own
 * SharedArrayBuffer, which worker threads then receive without a further copy.
 */
export function shareTypedArrays(container: object): void {
  for (const [key, value] of Object.entries(container)) {
    if (typeof value !== 'object' || value === null) {
      continue;
    }
    if (types.isTypedArray(value)) {
      Reflect.set(container, key, copyToSharedMemory(value));
    } else {
      shareTypedArrays(value);
    }
  }
}
