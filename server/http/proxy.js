/** A hook that says once if TRUST_PROXY misses the proxy, which no check at start can see. */
export function warnOfUntrustedProxy() {
  let hasWarned = false;
  return async ({ headers, ips, log }) => {
    if (!hasWarned && headers['x-forwarded-for'] && ips.length === 1) {
      hasWarned = true;
      log.warn(
        'A proxy that TRUST_PROXY does not list is forwarding calls. All its callers share one limit.',
      );
    }
  };
}
