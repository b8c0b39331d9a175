import assert from 'node:assert/strict';
import { fetch, getSetCookies } from 'undici';
import { ask } from '../../testing/steps.js';

const HIDDEN = /<input type="hidden" name="(\w+)" value="([^"]*)">/g;

function readPage({ statusCode, headers, body: html }) {
  const forms = html.matchAll(
    /<form method="post" action="(.+?)".*?<\/form>/gs,
  );
  return {
    statusCode,
    headers,
    html,
    step: /data-step="(\w+)"/.exec(html)?.[1],
    text: html
      .replace(/<[^>]*>/g, ' ')
      .replace(/\s+/g, ' ')
      .replaceAll('&#39;', "'"),
    input: name => new RegExp(`<input id="${name}"[^>]*>`).exec(html)[0],
    forms: Object.fromEntries(
      [...forms].map(([markup, action]) => {
        const hidden = [...markup.matchAll(HIDDEN)].map(pair => pair.slice(1));
        const form = { action, hidden: Object.fromEntries(hidden) };
        return [action.split('/').at(-1), form];
      }),
    ),
  };
}

/** Stands in for `app.inject`, for a server that listens at `origin`. */
const listeningAt = origin => ({
  async inject({ url, cookies, headers, ...request }) {
    const cookie = Object.entries(cookies)
      .map(pair => pair.join('='))
      .join('; ');
    const response = await fetch(origin + url, {
      ...request,
      headers: { ...headers, cookie },
      redirect: 'manual',
    });
    return {
      statusCode: response.status,
      headers: Object.fromEntries(response.headers),
      cookies: getSetCookies(response.headers),
      body: await response.text(),
    };
  },
});

/** A browser with cookies and no scripts. `page` is the last one it loaded. */
export function newBrowser(server, { language = 'en', origin } = {}) {
  const app = origin ? listeningAt(origin) : server.app;
  const browser = { app, cookies: {}, given: [], addresses: [] };

  async function load(url, fields) {
    const response = await browser.app.inject({
      method: fields ? 'POST' : 'GET',
      url,
      cookies: browser.cookies,
      headers: {
        'accept-language': language,
        ...(fields && { 'content-type': 'application/x-www-form-urlencoded' }),
      },
      body: fields && String(new URLSearchParams(fields)),
    });
    browser.addresses.push(url);
    for (const cookie of response.cookies) {
      browser.given.push(cookie);
      browser.cookies[cookie.name] = cookie.value;
    }
    if (response.statusCode === 303) {
      return load(response.headers.location);
    }
    browser.page = readPage(response);
    return browser.page;
  }

  function submit(name, typed, page = browser.page) {
    assert.ok(page.forms[name], `no "${name}" form in: ${page.text}`);
    const { action, hidden } = page.forms[name];
    return load(action, { ...hidden, ...typed });
  }

  return Object.assign(browser, {
    load,
    submit,
    async signIn(phone) {
      // Delivers the texts still queued, so that the code is the newest.
      await server.texts(phone);
      await submit('phone', { phone });
      return submit('code', { code: await server.lastCode(phone) });
    },
  });
}

/** A request for ₩10,000, with its payer signed in on its page. */
export async function openedRequest(server, { rewardCash, ...extra } = {}) {
  const requester = await server.signIn();
  const phone = server.newPhone();
  const card = server.newCard();
  const { id } = await ask(requester, { phone }, card, extra);
  const path = `/r/${id}`;
  const browser = newBrowser(server);
  await browser.load(path);
  await browser.signIn(phone);
  if (rewardCash) {
    await server.call('POST', '/sandbox/rewards', {
      phone,
      amount: rewardCash,
    });
  }
  const books = async () => (await server.call('GET', '/sandbox/charges')).body;
  const bookedBefore = (await books()).length;
  return {
    ...{ id, path, phone, card, requester, browser },
    reload: () => browser.load(path),
    asRequesterSees: () => requester.get(`/requests/${id}`),
    choose: (method, reward = '') =>
      browser.load(`${path}?${new URLSearchParams({ reward, method })}`),
    /** What the gateway has booked since, as "PAID 10000". */
    charges: async () =>
      (await books())
        .slice(bookedBefore)
        .map(({ status, amount }) => `${status} ${amount}`),
  };
}
