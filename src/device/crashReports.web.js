import { phone } from './previewPhone';

export const reportError = (error, where) =>
  phone.record('crashReport', `${where}: ${error.message}`);

export function catchUnhandledErrors(onError) {
  window.addEventListener('error', event =>
    onError(event.error ?? event, 'uncaught'),
  );
  window.addEventListener('unhandledrejection', event =>
    onError(event.reason, 'unhandled rejection'),
  );
}
