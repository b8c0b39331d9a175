import { createCipheriv, createDecipheriv } from 'node:crypto';

const CIPHER = 'aes-256-gcm';

// Each order has a key of its own, so a value copied to another row does not open.
const keyOf = (ctx, orderId) =>
  Buffer.from(ctx.keyedHash('encryption', orderId), 'base64url');

export function encrypt(ctx, orderId, text) {
  const iv = Buffer.from(ctx.random.hex(12), 'hex');
  const cipher = createCipheriv(CIPHER, keyOf(ctx, orderId), iv);
  const body = Buffer.concat([cipher.update(text), cipher.final()]);
  return [iv, body, cipher.getAuthTag()]
    .map(bytes => bytes.toString('base64url'))
    .join('.');
}

export const isEncrypted = text => /^[\w-]+\.[\w-]*\.[\w-]+$/.test(text);

export function decrypt(ctx, orderId, encrypted) {
  const [iv, body, tag] = encrypted
    .split('.')
    .map(text => Buffer.from(text, 'base64url'));
  const cipher = createDecipheriv(CIPHER, keyOf(ctx, orderId), iv, {
    authTagLength: 16,
  }).setAuthTag(tag);
  return Buffer.concat([cipher.update(body), cipher.final()]).toString();
}
