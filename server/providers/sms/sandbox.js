import { createCipheriv, createDecipheriv, randomBytes } from 'node:crypto';

const CIPHER = 'aes-256-ctr';
const IV_BYTES = 16;
const SHOWN = 100;

/** Keeps texts instead of sending them: sealed, so that no code lies readable in a dump. */
export function createSandboxSms(ctx) {
  const key = () => Buffer.from(ctx.keyedHash('sandbox texts'), 'base64url');
  const hashOf = phone => ctx.keyedHash('sandbox phone', phone);

  function seal(message) {
    const iv = randomBytes(IV_BYTES);
    const cipher = createCipheriv(CIPHER, key(), iv);
    return Buffer.concat([iv, cipher.update(JSON.stringify(message))]);
  }
  function unseal({ sealed }) {
    const iv = sealed.subarray(0, IV_BYTES);
    const cipher = createDecipheriv(CIPHER, key(), iv);
    return JSON.parse(cipher.update(sealed.subarray(IV_BYTES)));
  }

  return {
    async send({ to, text }) {
      const sealed = seal({ to, text, at: ctx.now() });
      await ctx.db
        .insertInto('sandbox.messages')
        .values({ phoneHash: hashOf(to), sealed })
        .execute();
    },

    async messages(phone) {
      const rows = await ctx.db
        .selectFrom('sandbox.messages')
        .select('sealed')
        .$if(Boolean(phone), all => all.where('phoneHash', '=', hashOf(phone)))
        .orderBy('seq', 'desc')
        .limit(SHOWN)
        .execute();
      return rows.map(unseal);
    },
  };
}
