declare module '@digitalbazaar/base45' {
  export function encode(input: Uint8Array): string;
}
