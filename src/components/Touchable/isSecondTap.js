// A little over Android's own bounds for a double tap.
const WITHIN_MS = 350;
const WITHIN_DP = 40;

let last = {};

/** Whether this press is the second half of a double tap. Call once for each press. */
export default function isSecondTap({ pageX, pageY, timestamp } = {}) {
  // The touch's own time: a busy JavaScript thread hears of two taps further apart.
  const isSecond =
    timestamp - last.timestamp < WITHIN_MS &&
    Math.hypot(pageX - last.pageX, pageY - last.pageY) < WITHIN_DP;
  last = { pageX, pageY, timestamp };
  return isSecond;
}
