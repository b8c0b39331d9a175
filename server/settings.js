import envSchema from 'env-schema';
import ipaddr from 'ipaddr.js';
import { PAYMENT_METHODS } from '../core/rules/index.js';
import { SERVICE_SETTINGS } from './service/details.js';

const text = fallback => ({ type: 'string', default: fallback });
const whole = (fallback, range) => ({
  type: 'integer',
  minimum: 1,
  default: fallback,
  ...range,
});

const properties = {
  PORT: whole(3000, { minimum: 0, maximum: 65535 }),
  HOST: text(''),
  PUBLIC_URL: { ...text(''), pattern: '^(https?://[^/\\s]+/?)?$' },
  DATA_DIR: text('data'),
  DATABASE_URL: text(''),
  SECRET: text(''),
  STOPS_FILE: text(''),
  SMS_ADAPTER: text(''),
  GATEWAY_ADAPTER: text(''),
  ISSUER_ADAPTER: text(''),
  SUPPLIER_ADAPTER: text(''),
  TRUST_PROXY: text(''),
  LOG_LEVEL: {
    ...text('info'),
    pattern: '^(trace|debug|info|warn|error|fatal|silent)$',
  },
  CALLS_PER_MINUTE: whole(3000),
  CODES_PER_ADDRESS: whole(300),
  TEXTS_ABROAD_PER_DAY: whole(200, { minimum: 0 }),
  // The app gives up on a call after 15 s.
  GATEWAY_WAIT_MS: whole(10000, { maximum: 14000 }),
  PHONE_BILLING_LIMIT: whole(300000, { minimum: 0 }),
  SANDBOX_GATEWAY: { ...text('typed'), pattern: '^(typed|window)$' },
  DISABLED_METHODS: text(''),
  ANDROID_PACKAGE: text('app.transitcard'),
  ANDROID_CERT_SHA256: text(''),
  IOS_APP_ID: text(''),
  ...SERVICE_SETTINGS,
};

const REQUIRED_FOR_REAL_MONEY = [
  ...Object.keys(properties).filter(name => /_ADAPTER$/.test(name)),
  // The embedded database does not flush to disk, so a power cut could lose a payment.
  'DATABASE_URL',
  'PUBLIC_URL',
  'SECRET',
  // Without it, everyone behind the proxy would share one address's limits.
  'TRUST_PROXY',
  ...Object.keys(SERVICE_SETTINGS),
];
const NAMED_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

const listOf = setting => setting.split(/[\s,]+/).filter(Boolean);

const isGuessable = secret =>
  secret.length < 32 || new Set(secret).size < 8 || /^(.{8,})\1/.test(secret);

function checkFitForRealMoney(settings) {
  const missing = REQUIRED_FOR_REAL_MONEY.filter(
    name => listOf(settings[name]).length === 0,
  );
  if (missing.length > 0) {
    throw new Error(
      `Set ${missing.join(', ')}, or pass --sandbox to run without real money.`,
    );
  }
  if (isGuessable(settings.SECRET)) {
    throw new Error(
      'SECRET must be at least 32 random characters, as from `openssl rand -hex 32`.',
    );
  }
  if (!settings.PUBLIC_URL.startsWith('https://')) {
    throw new Error('PUBLIC_URL must begin with https://.');
  }
}

// A count of hops or `true` would believe whoever reaches the port directly.
function parseProxy(entry) {
  const [address, bits] = entry.split('/');
  const isAddress =
    ipaddr.IPv4.isValidFourPartDecimal(address) || ipaddr.IPv6.isValid(address);
  const isRange = bits > 0 && ipaddr.isValidCIDR(entry);
  if (
    NAMED_RANGES.includes(entry) ||
    (isAddress && (entry === address || isRange))
  ) {
    return entry;
  }
  throw new Error(
    `TRUST_PROXY has "${entry}". Give the proxy's own address or range, such as loopback or 10.0.0.0/8.`,
  );
}

function parseMethod(entry) {
  const methods = Object.keys(PAYMENT_METHODS);
  if (!methods.includes(entry.toUpperCase())) {
    throw new Error(
      `DISABLED_METHODS has "${entry}". The methods are ${methods.join(', ')}.`,
    );
  }
  return entry.toUpperCase();
}

/** Throws an error that names the setting at fault. */
export function readSettings(env, { sandbox = false } = {}) {
  const settings = envSchema({
    schema: { type: 'object', properties },
    data: { ...env },
    env: false,
  });
  if (!sandbox) {
    checkFitForRealMoney(settings);
  }
  return {
    ...settings,
    sandbox,
    HOST: settings.HOST || (sandbox ? '127.0.0.1' : '0.0.0.0'),
    PUBLIC_URL: settings.PUBLIC_URL.replace(/\/$/, ''),
    TRUST_PROXY: listOf(settings.TRUST_PROXY).map(parseProxy),
    DISABLED_METHODS: listOf(settings.DISABLED_METHODS).map(parseMethod),
    ANDROID_CERT_SHA256: listOf(settings.ANDROID_CERT_SHA256),
  };
}
