import axios from 'axios';
import { buildClient, refused, unanswered } from './client.js';

const TIMEOUT_MS = 15000;
// An iPhone lets go of a card after 20 s, and a hold may need two of these calls.
const WHILE_CARD_HELD = ['relayLoad', 'relayDebit'];
const HELD_TIMEOUT_MS = 8000;

/**
 * `onReachable(bool)` hears whether the server answered each call, and
 * `onSignedOut(token, code)` which token it no longer takes, and why.
 */
export function createHttpClient({
  baseURL,
  allowPlainHttp,
  adapter,
  getToken,
  getLanguage,
  onReachable,
  onSignedOut,
}) {
  if (!allowPlainHttp && !baseURL.startsWith('https://')) {
    throw new Error("The server's address must begin with https://");
  }
  const http = axios.create({ baseURL, adapter });

  function explainFailure({ response }, token) {
    // A proxy or a captive portal answers in its own words, and is not our server.
    const isOurs = typeof response?.data?.code === 'string';
    onReachable(isOurs);
    if (!isOurs) {
      return unanswered();
    }
    const { code } = response.data;
    if (response.status === 401) {
      onSignedOut(token, code);
    }
    return ['SERVER_ERROR', 'KEY_IN_USE'].includes(code)
      ? unanswered('SERVER_ERROR')
      : refused(response.data);
  }

  return buildClient(async ({ name, method, url, key, fields }) => {
    const token = await getToken();
    const hasBody = ['POST', 'PUT', 'PATCH'].includes(method);
    const { data } = await http
      .request({
        method,
        url,
        timeout: WHILE_CARD_HELD.includes(name) ? HELD_TIMEOUT_MS : TIMEOUT_MS,
        [hasBody ? 'data' : 'params']: fields,
        headers: {
          'Accept-Language': getLanguage(),
          ...(token && { Authorization: `Bearer ${token}` }),
          ...(key && { 'Idempotency-Key': key }),
        },
      })
      .catch(error => Promise.reject(explainFailure(error, token)));
    if (typeof data !== 'object') {
      throw explainFailure({});
    }
    onReachable(true);
    return data;
  });
}
