import assert from 'node:assert/strict';
import { it } from 'node:test';
import { readSettings } from './settings.js';
import { SAMPLE_SERVICE_SETTINGS } from './testing/callers.js';

const REAL_MONEY = {
  ...SAMPLE_SERVICE_SETTINGS,
  SMS_ADAPTER: 'sms.js',
  GATEWAY_ADAPTER: 'gateway.js',
  ISSUER_ADAPTER: 'issuer.js',
  SUPPLIER_ADAPTER: 'supplier.js',
  DATABASE_URL: 'postgres://localhost/unused',
  PUBLIC_URL: 'https://localhost',
  SECRET: '7c1f0a9be4d2583600fe91ab47c3d825',
  TRUST_PROXY: 'loopback',
};
const read = changes => readSettings({ ...REAL_MONEY, ...changes });

it('names each setting that real money needs and lacks', () => {
  for (const name of Object.keys(REAL_MONEY)) {
    assert.throws(() => read({ [name]: '' }), new RegExp(`Set ${name},`));
  }
});

for (const [name, values] of Object.entries({
  TRUST_PROXY: [
    ' ',
    ',',
    '1',
    'true',
    '*',
    '0.0.0.0/0',
    '10.0.0.0/33',
    'nginx',
  ],
  SECRET: ['short', 'a'.repeat(64), 'ab'.repeat(32), 'password1'.repeat(4)],
  GATEWAY_WAIT_MS: ['0', '-1', '15000', '10s'],
  CALLS_PER_MINUTE: ['0'],
  CODES_PER_ADDRESS: ['0'],
  DISABLED_METHODS: ['OK_CASHBAG, MOBILEPAY'],
  PUBLIC_URL: ['http://localhost', 'https://localhost/app'],
  LOG_LEVEL: ['verbose'],
  PORT: ['65536'],
})) {
  it(`refuses a ${name} that cannot work, by name`, () => {
    for (const value of values) {
      assert.throws(() => read({ [name]: value }), new RegExp(name), value);
    }
  });
}

it('reads lists as people write them', () => {
  const settings = read({
    DISABLED_METHODS: ' OK_CASHBAG, mobile_pay,',
    TRUST_PROXY: '10.0.0.0/8, ::1 uniquelocal,192.0.2.1',
  });
  assert.deepEqual(settings.DISABLED_METHODS, ['OK_CASHBAG', 'MOBILE_PAY']);
  assert.deepEqual(settings.TRUST_PROXY, [
    '10.0.0.0/8',
    '::1',
    'uniquelocal',
    '192.0.2.1',
  ]);
});

it('keeps a sandbox on loopback', () => {
  assert.equal(readSettings({}, { sandbox: true }).HOST, '127.0.0.1');
});
