// A Jest worker's test files share one connection pool. Loading a file can block the event loop past the emulators'
// keep-alive timeout, and its first request would then go to a socket that the server has closed.
const fetchWithKeepAlive = globalThis.fetch;

globalThis.fetch = (url, options) => {
  const headers = new Headers(options?.headers);
  headers.set('Connection', 'close');
  return fetchWithKeepAlive(url, { ...options, headers });
};

// The Firestore emulator can lose a listener's update; see docs/firebase.md.
jest.retryTimes(1, { logErrorsBeforeRetry: true });
