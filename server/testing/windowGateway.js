import createAdapter from '../providers/gateway/window/adapter.js';
import {
  buildWindowGateway,
  merchantKeysOf,
} from '../providers/gateway/window/server.js';

/**
 * The window gateway with no socket, on the clock, randomness and database of `ctx`.
 * `around(send)` may delay, lose or repeat the adapter's calls, as a network would.
 */
export async function openWindowGateway(
  ctx,
  { sendWebhook = () => {}, around = send => send() } = {},
) {
  const app = buildWindowGateway(ctx, { sendWebhook });
  await app.ready();

  async function fetch(url, { method, headers, body }) {
    const send = () => app.inject({ url, method, headers, body });
    const response = await around(send, { method, url, body });
    const status = response.statusCode;
    return { ok: status < 400, status, json: async () => response.json() };
  }

  return {
    app,
    adapter: createAdapter({
      url: 'http://gateway.invalid',
      ...merchantKeysOf(ctx),
      fetch,
      now: () => ctx.now(),
    }),

    /**
     * Does what a payer does once our launch page has opened the window: `answer` is
     * 'approve' or 'cancel', and `tamper` changes the request on its way there.
     * Resolves to the address that the window sends the browser back to.
     */
    async finishWindow(
      launchHtml,
      { answer = 'approve', details, tamper } = {},
    ) {
      const [, clientKey, request] =
        /TestPayments\("(.+?)"\)\.\w+\((.+)\)</.exec(launchHtml);
      const response = await app.inject({
        method: 'POST',
        url: '/window',
        query: { clientKey, ...JSON.parse(request), ...tamper },
        body: { ...details, answer },
      });
      if (response.statusCode !== 303) {
        throw new Error(`The window answered ${response.statusCode}`);
      }
      return response.headers.location;
    },
  };
}

/** Puts a test server on the window gateway. Its webhooks wait until the test delivers them. */
export async function switchToWindowGateway({ app, ctx }) {
  const sent = [];
  const gateway = await openWindowGateway(ctx, {
    sendWebhook: message => sent.push(message),
  });
  ctx.providers.gateway = gateway.adapter;
  return {
    ...gateway,
    /** Opens a payment's window and finishes it. Resolves to the way back, not yet followed. */
    finish: async ({ approvalUrl }, options) =>
      gateway.finishWindow((await app.inject(approvalUrl)).body, options),
    webhooksOf: id => sent.filter(({ body }) => body.includes(id)),
    deliver: message =>
      app.inject({ method: 'POST', url: '/gateway/webhook', ...message }),
  };
}
