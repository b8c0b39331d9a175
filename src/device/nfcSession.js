import { codedError } from './codedError';

/** One use of the reader, which a timer, the caller or the platform can stop. */
export function createSession() {
  let interrupt;
  const stopped = new Promise(resolve => {
    interrupt = resolve;
  });
  const session = {
    /** Why it stopped; the first reason stands. */
    error: null,

    stop(code, cause) {
      session.error ??= codedError(code, cause);
      interrupt();
    },

    throwIfStopped() {
      if (session.error) {
        throw session.error;
      }
    },

    /** Runs `start` and waits for it, but neither once the session has stopped. */
    async step(start) {
      session.throwIfStopped();
      const result = await Promise.race([start(), stopped]);
      session.throwIfStopped();
      return result;
    },
  };
  return session;
}

/** For native calls that are known, now and then, never to answer. */
export function within(milliseconds, promise) {
  let timer;
  const late = new Promise((_resolve, reject) => {
    timer = setTimeout(reject, milliseconds, new Error('No answer from NFC'));
  });
  return Promise.race([promise, late]).finally(() => clearTimeout(timer));
}
