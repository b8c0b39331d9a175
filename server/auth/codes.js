import {
  after,
  CODE_LENGTH,
  MINUTE,
  parseOneTimeCode,
  parsePhone,
  Refusal,
  SECOND,
} from '../../core/rules/index.js';
import { askProvider } from '../providers/ask.js';
import { spendQuota } from '../quotas.js';
import { translator } from '../text/index.js';

const LIFETIME = 3 * MINUTE;
const RESEND_AFTER = MINUTE;
const MAX_TRIES = 5;
const PER_NUMBER = { name: 'CODES_PER_NUMBER', limit: 10 };

export async function sendCode(ctx, { phone: typed, address, language }) {
  const phone = parsePhone(typed);
  const code = ctx.random.digits(CODE_LENGTH);
  const fresh = {
    codeHash: ctx.keyedHash('code', phone, code),
    tries: 0,
    expiresAt: after(ctx.now(), LIFETIME),
  };
  await ctx.transaction(async trx => {
    const saved = await trx
      .insertInto('signInCodes')
      .values({ phoneHash: ctx.keyedHash('phone', phone), ...fresh })
      .onConflict(conflict =>
        conflict
          .column('phoneHash')
          .doUpdateSet(fresh)
          .where(
            'signInCodes.expiresAt',
            '<=',
            after(fresh.expiresAt, -RESEND_AFTER),
          ),
      )
      .returning('tries')
      .executeTakeFirst();
    if (!saved) {
      throw new Refusal('CODE_TOO_SOON');
    }
    const limit = ctx.settings.CODES_PER_ADDRESS;
    await spendQuota(ctx, trx, PER_NUMBER, phone);
    await spendQuota(ctx, trx, { name: 'CODES_PER_ADDRESS', limit }, address);
  });

  // Sent at once and not through the outbox, so the code is never stored.
  const text = translator(language)('texts.signInCode', { code });
  await askProvider(ctx, 'sms', 'send', { to: phone, text }).catch(err => {
    ctx.log.error({ err }, 'sign-in code not sent');
    throw new Refusal('TEXT_NOT_SENT');
  });
  return {
    expiresInSeconds: LIFETIME / SECOND,
    resendInSeconds: RESEND_AFTER / SECOND,
  };
}

/** Uses up the code and returns the phone number that it proves. */
export async function redeemCode(ctx, typed) {
  const phone = parsePhone(typed.phone);
  const codeHash = ctx.keyedHash('code', phone, parseOneTimeCode(typed.code));
  // One statement counts the try and clears a match, so racing guesses gain nothing.
  const tried = await ctx.db
    .updateTable('signInCodes')
    .set(eb => ({
      tries: eb('tries', '+', 1),
      codeHash: eb.fn('nullif', ['codeHash', eb.val(codeHash)]),
    }))
    .where('phoneHash', '=', ctx.keyedHash('phone', phone))
    .where('codeHash', 'is not', null)
    .where('tries', '<', MAX_TRIES)
    .where('expiresAt', '>', ctx.now())
    .returning(['codeHash', 'tries'])
    .executeTakeFirst();
  if (!tried) {
    throw new Refusal('CODE_EXPIRED');
  }
  if (tried.codeHash !== null) {
    const left = MAX_TRIES - tried.tries;
    throw new Refusal(left > 0 ? 'CODE_WRONG' : 'CODE_LOCKED', { left });
  }
  return phone;
}
