declare module '@digitalbazaar/base45' {
  export function decode(input: string): Uint8Array;
}
