/** Values from .env, inlined at build time by react-native-dotenv. */
declare module '@env' {
  export const API_BASE_URL: string | undefined;
  export const ANDROID_MAPS_API_KEY: string | undefined;
}
