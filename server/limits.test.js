import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import { createCallers } from './testing/callers.js';
import { everyCall } from './testing/journey.js';
import { ask } from './testing/steps.js';
import { openTestServer, serverForThisFile } from './testing/testServer.js';

const server = serverForThisFile();
const UUID = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

const postRaw = async (url, body) => {
  const headers = { 'content-type': 'application/json' };
  const reply = await server.app.inject({ method: 'POST', url, body, headers });
  return [reply.statusCode, reply.json().code];
};

describe('input past a limit is refused', () => {
  it('by size', async () => {
    const body = JSON.stringify({ phone: '0'.repeat(16 * 1024) });
    assert.deepEqual(await postRaw('/auth/otp', body), [413, 'BODY_TOO_LARGE']);
  });

  it('by nesting, even in a field that would be ignored', async () => {
    const nested = '['.repeat(5000) + ']'.repeat(5000);
    const body = `{"phone":"01055556666","extra":${nested}}`;
    assert.deepEqual(await postRaw('/auth/otp', body), [400, 'BODY_TOO_DEEP']);
  });

  it('by text length', async () => {
    const [user, payer] = [await server.signIn(), await server.signIn()];
    const asking = message => ask(user, payer, server.newCard(), { message });
    assert.equal((await asking('가'.repeat(101))).code, 'TEXT_TOO_LONG');
    assert.equal((await asking('🚌'.repeat(100))).status, 'SENT');
  });

  it('by rate, on any path', async t => {
    const strict = await openTestServer({ CALLS_PER_MINUTE: 2 });
    t.after(strict.close);
    const replies = [];
    for (const url of ['/health', '/nowhere', '/products', '/nowhere']) {
      replies.push((await strict.call('GET', url)).statusCode);
    }
    assert.deepEqual(replies, [200, 404, 429, 429]);
  });

  it('when it is not JSON, or its address is broken', async () => {
    assert.deepEqual(await postRaw('/auth/otp', '{"phone'), [
      400,
      'BAD_REQUEST',
    ]);
    assert.deepEqual(await postRaw('/recharges/%E0%A4/pay', '{}'), [
      400,
      'BAD_REQUEST',
    ]);
  });
});

/** Makes every call as two new users, and keeps what was sent and said. */
async function recordJourney(firstSerial) {
  const sent = [];
  let said = '';
  const callers = createCallers(async request => {
    const response = await server.app.inject(request);
    assert.ok(response.statusCode < 300, `${request.url}: ${response.body}`);
    sent.push(request);
    said += response.body;
    return { statusCode: response.statusCode, body: response.json() };
  }, firstSerial);
  const user = await callers.signIn({ rewardCash: 3000 });
  await everyCall(callers, user, await callers.signIn());
  return {
    user,
    said,
    sent: sent.filter(({ url }) => !/^\/sandbox/.test(url)),
  };
}

const pathsIn = value =>
  value && typeof value === 'object'
    ? [
        [],
        ...Object.entries(value).flatMap(([key, inner]) =>
          pathsIn(inner).map(path => [key, ...path]),
        ),
      ]
    : [[]];

const withValueAt = (value, [key, ...rest], replacement) =>
  key === undefined
    ? replacement
    : { ...value, [key]: withValueAt(value[key], rest, replacement) };

it("answers any call with neither a 500 nor another user's data", async () => {
  const victim = await recordJourney(100000);
  const stranger = await recordJourney(200000);
  const victimIds = [...new Set(victim.said.match(UUID))];
  const secrets = [
    ...victimIds,
    ...victim.said.match(/\d{4}-\d{4}-\d{4}(?=")/g),
  ];

  const routes = Object.entries(server.app.swagger().paths)
    .filter(([path]) => !path.startsWith('/sandbox'))
    .flatMap(([path, methods]) =>
      Object.keys(methods).map(method => [method.toUpperCase(), path]),
    );
  const shapeOf = url => url.split('?')[0].replace(UUID, '{}');
  const examplesOf = ([method, path]) => {
    const shape = path.replace(/{\w+}/, '{}');
    const seen = stranger.sent.filter(
      r => r.method === method && shapeOf(r.url) === shape,
    );
    return seen.length > 0
      ? seen
      : [{ method, url: shape.replace('{}', victimIds[0]), body: {} }];
  };
  const oddValue = fc.oneof(
    fc.jsonValue({ maxDepth: 2 }),
    fc.string({ unit: 'binary', maxLength: 40 }),
    fc.constantFrom(
      null,
      -1,
      2 ** 31,
      1e308,
      '\0',
      '\ud800',
      "';--",
      '__proto__',
      '$t(texts.gift)',
      ...victimIds.slice(0, 5),
    ),
  );
  const changes = fc.record({
    pick: fc.nat(),
    value: fc.option(oddValue, { nil: undefined, freq: 3 }),
    id: fc.option(fc.oneof(fc.constantFrom(...victimIds), fc.webSegment()), {
      nil: undefined,
      freq: 2,
    }),
    query: fc.constantFrom(
      '',
      `?before=${victimIds[1]}`,
      '?before=%00',
      '?box=a&box=b',
      '?charge=1e9',
    ),
  });

  for (const route of routes) {
    const examples = examplesOf(route);
    const endsSession = /^DELETE,\/account|sign-out/.test(route.join());
    const isSafe = async ({ pick, value, id, query }) => {
      const { method, url, body } = examples[pick % examples.length];
      const paths = pathsIn(body);
      const sent =
        value === undefined
          ? body
          : withValueAt(body, paths[pick % paths.length], value);
      const address = url.split('?')[0].replace(UUID, own => id ?? own) + query;
      const { token } = endsSession ? await server.signIn() : stranger.user;
      const reply = await server.app.inject({
        method,
        url: address,
        body: method === 'GET' ? undefined : JSON.stringify(sent ?? {}),
        headers: {
          authorization: `Bearer ${token}`,
          'content-type': 'application/json',
          'idempotency-key': randomUUID(),
        },
      });
      const given = JSON.stringify(sent ?? '');
      assert.ok(reply.statusCode < 500, `${method} ${address}: ${reply.body}`);
      assert.deepEqual(
        secrets.filter(s => reply.body.includes(s) && !given.includes(s)),
        [],
      );
    };
    await fc.assert(fc.asyncProperty(changes, isSafe), {
      seed: 6,
      numRuns: endsSession ? 5 : 60,
    });
  }
  assert.ok(routes.length >= 35);
});
