import { DEFAULT_API_PORT, DEFAULT_CONTROL_PORT } from '../ports';

export const apiBaseUrl = getServerUrl('apiPort', DEFAULT_API_PORT);
export const controlApiUrl = getServerUrl('controlPort', DEFAULT_CONTROL_PORT);

/** A port given in the page's query is kept for the tab, which includes the phone frame. */
function getServerUrl(parameterName: string, defaultPort: string): string {
  const queryPort = new URLSearchParams(location.search).get(parameterName);
  if (queryPort !== null) {
    sessionStorage.setItem(parameterName, queryPort);
  }

  const url = new URL(location.origin);
  url.port = sessionStorage.getItem(parameterName) ?? defaultPort;
  return url.origin;
}
