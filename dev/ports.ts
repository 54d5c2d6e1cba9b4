export const DEFAULT_API_PORT = '4000';
export const DEFAULT_CONTROL_PORT = '4001';
export const DEFAULT_PREVIEW_PORT = '8081';
