import axios from 'axios';
import { useCallback, useEffect, useState } from 'react';

export const sandbox = axios.create({
  baseURL: '/sandbox',
  timeout: 15000,
});

export const describeFailure = error =>
  error.response?.data?.message ??
  'The sandbox server does not answer. Start it with “npm run demo”.';

/** One of the sandbox's lists, fetched again after each pause. */
export function useSandbox(path, pauseMs) {
  const [reply, setReply] = useState({});
  const refresh = useCallback(
    () =>
      sandbox.get(path).then(
        ({ data }) => setReply({ data }),
        error => setReply({ problem: describeFailure(error) }),
      ),
    [path],
  );
  useEffect(() => {
    refresh();
    const timer = setInterval(refresh, pauseMs);
    return () => clearInterval(timer);
  }, [refresh, pauseMs]);
  return { ...reply, refresh };
}
