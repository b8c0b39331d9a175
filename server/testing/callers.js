import { randomUUID } from 'node:crypto';
import { request } from 'undici';
import { createSimulatedCard } from '../../core/simulator/index.js';

/** What a server for real money must be told about its operator. */
export const SAMPLE_SERVICE_SETTINGS = {
  TERMS_URL: 'https://example.com/terms',
  PRIVACY_URL: 'https://example.com/privacy',
  POLICY_VERSION: '2027-01-01',
  BUSINESS_NAME: 'Example & Co.',
  BUSINESS_REPRESENTATIVE: 'Example Representative',
  BUSINESS_NUMBER: '123-45-67890',
  MAIL_ORDER_NUMBER: '2027-Example-0001',
  BUSINESS_ADDRESS: '1 Example Road, Seoul',
  SUPPORT_PHONE: '02-0000-0002',
  SUPPORT_EMAIL: 'support@example.com',
};

export const otherThan = code => (code === '000000' ? '000001' : '000000');

/** Sends to a server that is listening. */
export const overHttp =
  address =>
  async ({ method, url, body, headers }) => {
    const response = await request(address + url, {
      method,
      body: body && JSON.stringify(body),
      headers: {
        ...headers,
        ...(body && { 'content-type': 'application/json' }),
      },
    });
    return {
      statusCode: response.statusCode,
      body: await response.body.json(),
    };
  };

/** Guests and signed-in users of a sandbox server. `deliver(request)` gives { statusCode, body }. */
export function createCallers(deliver, firstSerial = 0) {
  let serial = firstSerial;

  /** `key: null` sends no Idempotency-Key; otherwise each call has a new one. */
  function call(method, url, body, options = {}) {
    const { token, key = randomUUID(), language = 'en' } = options;
    const headers = {
      'accept-language': language,
      ...(token && { authorization: `Bearer ${token}` }),
      ...(key && { 'idempotency-key': key }),
    };
    return deliver({ method, url, body, headers });
  }

  const texts = async phone =>
    (await call('GET', `/sandbox/messages?phone=${phone}`)).body.map(
      message => message.text,
    );
  const lastCode = async phone =>
    (await texts(phone)).join().match(/\b\d{6}\b/)[0];
  const newPhone = () => `+82103${String(++serial).padStart(7, '0')}`;

  function holderOf(token) {
    const send = (method, url, fields, options) =>
      call(method, url, fields, { token, ...options });
    const get = async url => (await send('GET', url)).body;
    return {
      token,
      send,
      get,
      post: async (...args) => (await send('POST', ...args)).body,
      rewardCash: async () => (await get('/account')).profile.rewardCash,
    };
  }

  async function signIn({ phone = newPhone(), rewardCash, consent } = {}) {
    await call('POST', '/auth/otp', { phone });
    const code = await lastCode(phone);
    const { body } = await call('POST', '/auth/verify', {
      phone,
      code,
      consent,
    });
    if (rewardCash) {
      await call('POST', '/sandbox/rewards', { phone, amount: rewardCash });
    }
    return { ...body.profile, ...holderOf(body.accessToken) };
  }

  const newCard = options =>
    createSimulatedCard({ seed: ++serial, ...options });

  return { call, texts, lastCode, newPhone, newCard, holderOf, signIn };
}
