export const API_PORT = Number(process.env.E2E_API_PORT ?? 4100);
export const CONTROL_PORT = API_PORT + 1;

/** When set, the tests use the Metro that is already running on this port. */
export const RUNNING_METRO_PORT = process.env.E2E_METRO_PORT;
export const PREVIEW_PORT = RUNNING_METRO_PORT ?? '8181';

export const API_URL = `http://127.0.0.1:${API_PORT}`;
export const CONTROL_URL = `http://127.0.0.1:${CONTROL_PORT}`;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
