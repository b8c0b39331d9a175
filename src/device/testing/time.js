/* eslint-env jest */
export const pass = milliseconds => jest.advanceTimersByTimeAsync(milliseconds);

/** Shows how a promise stands, as `result` or as the error's `code`. */
export function watch(promise) {
  const outcome = {};
  promise.then(
    result => Object.assign(outcome, { result }),
    error => Object.assign(outcome, { code: error.code ?? error.message }),
  );
  return outcome;
}
