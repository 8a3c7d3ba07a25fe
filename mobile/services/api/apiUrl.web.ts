/** The API server also serves the browser build. */
export function getApiUrl(): string {
  return window.location.origin;
}
