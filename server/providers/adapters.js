import { pathToFileURL } from 'node:url';
import { checkGatewayAdapter } from './gateway/declarations.js';

const REQUIRED_FUNCTIONS = {
  sms: ['send'],
  gateway: ['charge', 'confirm', 'lookup', 'refund'],
  issuer: [
    'cardTypes',
    'serves',
    'authorise',
    'verifyProof',
    'challenge',
    'verifyAnswer',
  ],
  supplier: ['catalogue', 'reserve', 'issue', 'release', 'findUsed'],
};

async function loadAdapter(file, required) {
  const { default: createAdapter } = await import(pathToFileURL(file));
  if (typeof createAdapter !== 'function') {
    throw new Error('its default export must be a function.');
  }
  const adapter = await createAdapter();
  const missing = required.filter(
    name => typeof adapter?.[name] !== 'function',
  );
  if (missing.length > 0) {
    throw new Error(`the adapter has no ${missing.join(', ')}.`);
  }
  return adapter;
}

/** Each `<NAME>_ADAPTER` setting names a module whose default export builds the adapter. */
export async function loadAdapters(settings) {
  const providers = {};
  for (const [name, required] of Object.entries(REQUIRED_FUNCTIONS)) {
    const setting = `${name.toUpperCase()}_ADAPTER`;
    providers[name] = await loadAdapter(settings[setting], required).catch(
      cause => {
        throw new Error(`${setting}: ${cause.message}`, { cause });
      },
    );
  }
  checkGatewayAdapter(providers.gateway);
  return providers;
}
