import envSchema from 'env-schema';

const text = fallback => ({ type: 'string', default: fallback });
const whole = fallback => ({ type: 'integer', minimum: 0, default: fallback });

const properties = {
  PORT: whole(3000),
  HOST: text(''),
  PUBLIC_URL: { ...text(''), pattern: '^(https?://[^/]+/?)?$' },
  DATA_DIR: text('data'),
  DATABASE_URL: text(''),
  SECRET: text(''),
  STOPS_FILE: text(''),
  SMS_ADAPTER: text(''),
  GATEWAY_ADAPTER: text(''),
  ISSUER_ADAPTER: text(''),
  SUPPLIER_ADAPTER: text(''),
  TRUST_PROXY: text(''),
  LOG_LEVEL: text('info'),
  CALLS_PER_MINUTE: whole(3000),
  CODES_PER_ADDRESS: whole(300),
  GATEWAY_WAIT_MS: whole(10000),
  PHONE_BILLING_LIMIT: whole(300000),
  DISABLED_METHODS: { ...text(''), separator: ',' },
  ANDROID_PACKAGE: text('app.transitcard'),
  ANDROID_CERT_SHA256: { ...text(''), separator: ',' },
  IOS_APP_ID: text(''),
};

const ADAPTERS = Object.keys(properties).filter(name => /_ADAPTER$/.test(name));

function checkFitForRealMoney(settings) {
  // The embedded database does not flush to disk, so a power cut could lose a payment.
  const missing = [...ADAPTERS, 'DATABASE_URL', 'PUBLIC_URL', 'SECRET'].filter(
    name => !settings[name],
  );
  if (missing.length > 0) {
    throw new Error(
      `Set ${missing.join(', ')}, or pass --sandbox to run without real money.`,
    );
  }
  if (settings.SECRET.length < 32) {
    throw new Error('SECRET must be at least 32 random characters.');
  }
  if (!settings.PUBLIC_URL.startsWith('https://')) {
    throw new Error('PUBLIC_URL must begin with https://.');
  }
}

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
  };
}
