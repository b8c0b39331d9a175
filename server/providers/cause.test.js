import assert from 'node:assert/strict';
import { it } from 'node:test';
import { causeOf } from './cause.js';

const causeOfMessage = (message, sent) => causeOf(new Error(message), sent);

it('keeps what an operator needs', () => {
  for (const message of [
    '401 bad API key',
    'LMS is not enabled',
    '503 Service Unavailable',
    'INVALID_AUTHORIZATION_HEADER_FORMAT',
    '발신번호가 등록되지 않았습니다',
  ]) {
    assert.equal(
      causeOfMessage(message, { to: '+821012345678', type: 'LMS' }),
      message,
    );
  }
  const cause = Object.assign(new Error('no route'), { code: 'EHOSTUNREACH' });
  assert.equal(
    causeOf(new Error('fetch failed', { cause })),
    'fetch failed: EHOSTUNREACH no route',
  );
  assert.equal(causeOf({ status: 429, message: 'Slow down' }), '429 Slow down');
  assert.equal(causeOf('quota used up'), 'quota used up');
});

it('hides whatever was sent, however short', () => {
  const details = { password: 'p(a)"ss', pinPrefix: '12', holder: '홍길동' };
  assert.equal(
    causeOfMessage('400 홍길동님: 12 and p(a)"ss are wrong', { details }),
    '400 [hidden]님: [hidden] and [hidden] are wrong',
  );
  assert.doesNotMatch(
    causeOfMessage(JSON.stringify(Object.values(details)), { details }),
    /ss|12|홍/,
  );
});

it('hides numbers, addresses and keys in any form', () => {
  for (const secret of [
    '010-1234-5678',
    '(010) 1234 5678',
    '%2B821012345678',
    '4242 4242 4242 4242',
    '4242-****-****-4242',
    '90.01.01',
    'someone@example.com',
    'sk_live_abcdefghijklmnopqrstuvwx',
    'a1b2c3d4',
  ]) {
    const cause = causeOfMessage(`Refused: ${secret}`);
    assert.doesNotMatch(cause.replace(/Refused|hidden/g, ''), /\w/, cause);
  }
  for (const message of [
    'Bearer hunter',
    '{"apiKey":"hunter"}',
    'POST https://localhost/pay?auth=hunter',
    'https://shop:hunter@localhost/pay',
  ]) {
    assert.doesNotMatch(causeOfMessage(message), /hunter/);
  }
});

it('gives one short line for a whole page', () => {
  const page = '<p>Down</p>\n'.repeat(100000);
  assert.match(causeOfMessage(page, { body: page }), /^.{300}$/);
});
