import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { describe, it } from 'node:test';
import { DAY, MINUTE, SECOND } from '../../core/rules/index.js';
import { otherThan } from '../testing/callers.js';
import { replace, times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();
const sendCode = (phone, options) =>
  server.call('POST', '/auth/otp', { phone }, options);
const verify = async (phone, code) =>
  (await server.call('POST', '/auth/verify', { phone, code })).body;

async function sendFrom(remoteAddress, phone = server.newPhone()) {
  const reply = await server.app.inject({
    method: 'POST',
    url: '/auth/otp',
    body: { phone },
    remoteAddress,
  });
  return reply.json().code ?? 'SENT';
}

function withSettings(t, changes) {
  const before = { ...server.ctx.settings };
  Object.assign(server.ctx.settings, changes);
  t.after(() => Object.assign(server.ctx.settings, before));
}

/** Holds the next text at the provider. Resolves, once it is there, to its code and a way to end it. */
const holdText = t =>
  new Promise(held => {
    const hold = (real, { text }) =>
      new Promise((deliver, fail) =>
        held({ code: text.match(/\d{6}/)[0], deliver, fail }),
      );
    replace(t, server.ctx.providers.sms, 'send', hold);
  });

async function codeSent() {
  const phone = server.newPhone();
  await sendCode(phone);
  return { phone, code: await server.lastCode(phone) };
}

describe('a one-time code', () => {
  it('signs in, however the number and code are typed', async () => {
    await sendCode('０１０ 4444.5555');
    const code = await server.lastCode('+821044445555');
    const spaced = `${code.slice(0, 3)} ${code.slice(3)}`;
    const { profile, accessToken } = await verify('+82 010-4444-5555', spaced);
    assert.deepEqual([profile.phone, profile.rewardCash], ['+821044445555', 0]);
    assert.ok(accessToken.length >= 32);
  });

  it('works once, even when raced', async () => {
    const { phone, code } = await codeSent();
    const replies = await times(4, () => verify(phone, code));
    assert.equal(replies.filter(reply => reply.accessToken).length, 1);
  });

  it('lasts three minutes', async () => {
    const { phone, code } = await codeSent();
    await server.advance(3 * MINUTE);
    assert.equal((await verify(phone, code)).code, 'CODE_EXPIRED');
  });

  it('allows five tries, even when raced', async () => {
    const { phone, code } = await codeSent();
    const replies = await times(8, () => verify(phone, otherThan(code)));
    assert.equal(replies.filter(r => r.code === 'CODE_WRONG').length, 4);
    assert.equal((await verify(phone, code)).code, 'CODE_EXPIRED');
  });

  it('is sent at most once a minute and ten times a day', async () => {
    const { phone } = await codeSent();
    assert.equal((await sendCode(phone)).statusCode, 429);
    for (let sent = 1; sent < 10; sent++) {
      await server.advance(MINUTE);
      assert.equal((await sendCode(phone)).statusCode, 200);
    }
    await server.advance(MINUTE);
    assert.equal((await sendCode(phone)).body.code, 'CODES_PER_NUMBER');
  });

  it('is capped per IPv4 address and per IPv6 prefix', async t => {
    withSettings(t, { CODES_PER_ADDRESS: 1 });
    const expected = {
      '192.0.2.1': 'SENT',
      '::ffff:192.0.2.1': 'CODES_PER_ADDRESS',
      '192.0.2.2': 'SENT',
      '2001:db8:0:100::1': 'SENT',
      '2001:db8:0:100:ffff::2': 'CODES_PER_ADDRESS',
      '2001:db8:0:1ff::1': 'CODES_PER_ADDRESS',
      '2001:db8:0:200::1': 'SENT',
    };
    for (const [address, outcome] of Object.entries(expected)) {
      assert.equal(await sendFrom(address), outcome, address);
    }
  });

  it('is capped abroad, for one network and for the whole service, until the next day', async t => {
    withSettings(t, { TEXTS_ABROAD_PER_DAY: 22 });
    const abroad = n => `+8801712345${100 + n}`;
    const flood = await times(25, n => sendFrom(`2001:db8:1::${n}`, abroad(n)));
    const others = await times(4, n =>
      sendFrom(`192.0.2.1${n}`, abroad(30 + n)),
    );
    assert.equal(flood.filter(code => code === 'SENT').length, 20);
    assert.deepEqual(others.sort(), [
      'SENT',
      'SENT',
      'TEXTS_ABROAD',
      'TEXTS_ABROAD',
    ]);
    assert.equal(await sendFrom('2001:db8:1::1'), 'SENT');

    await server.advance(DAY);
    assert.equal(await sendFrom('192.0.2.10', abroad(40)), 'SENT');
    server.ctx.settings.TEXTS_ABROAD_PER_DAY = 0;
    await server.advance(DAY);
    assert.equal(await sendFrom('192.0.2.10', abroad(41)), 'TEXTS_ABROAD');
  });

  it('gives the same reply whether or not there is an account', async () => {
    const { phone } = await server.signIn();
    await server.advance(MINUTE);
    assert.deepEqual(await sendCode(phone), await sendCode(server.newPhone()));
  });

  it('says each time that a text failed, and counts none of them', async t => {
    withSettings(t, { CODES_PER_ADDRESS: 1 });
    const phone = server.newPhone();
    const outage = replace(t, server.ctx.providers.sms, 'send', async () =>
      assert.fail(),
    );
    for (let tries = 0; tries < 12; tries++) {
      assert.equal(await sendFrom('192.0.2.50', phone), 'TEXT_NOT_SENT');
    }
    outage.mock.restore();
    assert.equal(await sendFrom('192.0.2.50', phone), 'SENT');
  });

  it('counts a failed text whose code was guessed at', async t => {
    withSettings(t, { CODES_PER_ADDRESS: 1 });
    const phone = server.newPhone();
    const holding = holdText(t);
    const sending = sendFrom('192.0.2.51', phone);
    const { code, fail } = await holding;
    await verify(phone, otherThan(code));
    fail(new Error('outage'));
    assert.equal(await sending, 'TEXT_NOT_SENT');
    assert.equal((await verify(phone, code)).code, 'CODE_EXPIRED');
    assert.equal(await sendFrom('192.0.2.51', phone), 'CODES_PER_ADDRESS');
  });

  it('answers before the app gives up on a provider that hangs, and takes the code if it arrives', async t => {
    const phone = server.newPhone();
    const holding = holdText(t);
    t.mock.timers.enable({ apis: ['setTimeout'] });
    const sending = sendCode(phone);
    const { code, deliver } = await holding;
    t.mock.timers.tick(14 * SECOND);
    t.mock.timers.reset();
    assert.equal((await sending).body.code, 'CODE_DELAYED');
    assert.ok((await verify(phone, code)).accessToken);
    deliver();
  });

  it('gives the true reason for no second code within a minute', async t => {
    const phone = server.newPhone();
    const askAgain = async (number = phone) =>
      (await sendCode(number)).body.code;
    const locked = await codeSent();
    await times(5, () => verify(locked.phone, otherThan(locked.code)));
    assert.equal(await askAgain(locked.phone), 'CODE_USED_UP');

    const holding = holdText(t);
    const sending = sendCode(phone);
    const { code, deliver } = await holding;
    assert.equal(await askAgain(), 'CODE_DELAYED');
    deliver();
    await sending;
    assert.equal(await askAgain(), 'CODE_TOO_SOON');
    await verify(phone, code);
    assert.equal(await askAgain(), 'CODE_USED_UP');
  });

  it("is refused for a landline, in the caller's language", async () => {
    const { body } = await sendCode('02-765-4321', {
      language: 'ko-KR,en;q=0.5',
    });
    assert.match(body.message, /휴대폰 번호가 아니에요/);
  });
});

describe('a token', () => {
  const status = async user => (await user.send('GET', '/account')).statusCode;

  it('is needed', async () => {
    const { statusCode, body } = await server.call('GET', '/account');
    assert.deepEqual([statusCode, body.code], [401, 'SIGNED_OUT']);
  });

  it('ends at sign-out', async () => {
    const user = await server.signIn();
    await user.post('/auth/sign-out');
    assert.equal(await status(user), 401);
  });

  it('is ended by its digest, any number of times, which signs nobody in', async () => {
    const [user, other] = await times(2, () => server.signIn());
    const digest = createHash('sha256').update(user.token).digest('hex');
    assert.equal(await status(server.holderOf(digest)), 401);
    const replies = await times(2, () =>
      server.call('DELETE', `/auth/sessions/${digest}`),
    );
    assert.deepEqual(
      replies.map(reply => reply.statusCode),
      [200, 200],
    );
    assert.deepEqual([await status(user), await status(other)], [401, 200]);
  });

  it('ends after 90 days unused, and not while it is used', async () => {
    const [idle, active] = await times(2, () => server.signIn());
    await server.advance(60 * DAY);
    await status(active);
    await server.advance(30 * DAY);
    assert.deepEqual([await status(idle), await status(active)], [401, 200]);
  });
});
