import { pathToFileURL } from 'node:url';

/** Each `<NAME>_ADAPTER` setting names a module whose default export builds the adapter. */
export async function loadAdapters(settings) {
  const providers = {};
  for (const name of ['sms', 'gateway', 'issuer', 'supplier']) {
    const file = settings[`${name.toUpperCase()}_ADAPTER`];
    const { default: createAdapter } = await import(pathToFileURL(file));
    providers[name] = await createAdapter();
  }
  return providers;
}
