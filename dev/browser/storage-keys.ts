/** The `localStorage` keys of the browser stand-ins. Playwright also reads and writes them. */
export const storageKeys = {
  sessionToken: 'larum-dev-session-token',
  pushToken: 'larum-dev-push-token',
  controls: 'larum-dev-controls',
};
