/** Returns a signal that aborts when this process is asked to end. The process then stays alive to clean up. */
export function createTerminationSignal(): AbortSignal {
  const controller = new AbortController();
  for (const signalName of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signalName, () => controller.abort());
  }
  return controller.signal;
}
