// The preview sends nothing anywhere: its errors go to the log alone.
export function reportError() {}

export function catchUnhandledErrors(onError) {
  window.addEventListener('error', event =>
    onError(event.error ?? event.message, 'uncaught'),
  );
  window.addEventListener('unhandledrejection', event =>
    onError(event.reason, 'unhandled rejection'),
  );
}
