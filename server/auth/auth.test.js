import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { DAY, MINUTE } from '../../core/rules/index.js';
import { replace, times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();
const sendCode = (phone, options) =>
  server.call('POST', '/auth/otp', { phone }, options);
const verify = async (phone, code) =>
  (await server.call('POST', '/auth/verify', { phone, code })).body;
const otherThan = code => (code === '000000' ? '000001' : '000000');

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

  it('is capped per address', async t => {
    t.after(() => (server.ctx.settings.CODES_PER_ADDRESS = 1000));
    await codeSent();
    server.ctx.settings.CODES_PER_ADDRESS = 1;
    const { body } = await sendCode(server.newPhone());
    assert.equal(body.code, 'CODES_PER_ADDRESS');
  });

  it('gives the same reply whether or not there is an account', async () => {
    const { phone } = await server.signIn();
    await server.advance(MINUTE);
    assert.deepEqual(await sendCode(phone), await sendCode(server.newPhone()));
  });

  it('says so when the text could not be sent', async t => {
    replace(t, server.ctx.providers.sms, 'send', async () => assert.fail());
    assert.equal(
      (await sendCode(server.newPhone())).body.code,
      'TEXT_NOT_SENT',
    );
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

  it('ends after 90 days unused, and not while it is used', async () => {
    const [idle, active] = await times(2, () => server.signIn());
    await server.advance(60 * DAY);
    await status(active);
    await server.advance(30 * DAY);
    assert.deepEqual([await status(idle), await status(active)], [401, 200]);
  });
});
