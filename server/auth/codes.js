import { sql } from 'kysely';
import pTimeout from 'p-timeout';
import {
  after,
  CODE_LENGTH,
  isKoreanPhone,
  MINUTE,
  parseOneTimeCode,
  parsePhone,
  Refusal,
  SECOND,
} from '../../core/rules/index.js';
import { sendSms } from '../providers/sms/calls.js';
import { returnQuota, spendQuota, spendTextAbroad } from '../quotas.js';
import { translator } from '../text/index.js';
import { networkOf } from './network.js';

const LIFETIME = 3 * MINUTE;
const RESEND_AFTER = MINUTE;
// The app gives up on a call after 15 s.
const SEND_WAIT = 10 * SECOND;
const MAX_TRIES = 5;
const PER_NUMBER = { name: 'CODES_PER_NUMBER', limit: 10 };
// So that one caller cannot use up everyone's texts abroad.
const ABROAD_PER_ADDRESS = { name: 'CODES_ABROAD_PER_ADDRESS', limit: 20 };

async function spendQuotas(ctx, trx, phone, address) {
  const network = networkOf(address);
  const limit = ctx.settings.CODES_PER_ADDRESS;
  const keys = [
    await spendQuota(ctx, trx, PER_NUMBER, phone),
    await spendQuota(ctx, trx, { name: 'CODES_PER_ADDRESS', limit }, network),
  ];
  if (!isKoreanPhone(phone)) {
    keys.push(
      await spendQuota(ctx, trx, ABROAD_PER_ADDRESS, network),
      await spendTextAbroad(ctx, trx, phone),
    );
  }
  return keys;
}

/** Why there is no second code within a minute: what became of the first. */
async function refuseRepeat(ctx, trx, phoneHash) {
  const last = await trx
    .selectFrom('signInCodes')
    .selectAll()
    .where('phoneHash', '=', phoneHash)
    .executeTakeFirst();
  const resendAt = after(last.expiresAt, RESEND_AFTER - LIFETIME);
  const seconds = Math.max(1, Math.ceil((resendAt - ctx.now()) / SECOND));
  if (last.codeHash === null || last.tries >= MAX_TRIES) {
    return new Refusal('CODE_USED_UP', { seconds });
  }
  return new Refusal(last.sent ? 'CODE_TOO_SOON' : 'CODE_DELAYED', { seconds });
}

// Sent at once and not through the outbox, so the code is never stored.
async function deliver(ctx, message, { phoneHash, codeHash }, quotaKeys) {
  const thisCode = eb => eb.and({ phoneHash, codeHash });
  const wasSent = await sendSms(ctx, message).then(
    () => true,
    () => false,
  );
  if (wasSent) {
    await ctx.db
      .updateTable('signInCodes')
      .set({ sent: true })
      .where(thisCode)
      .execute();
    return true;
  }
  const failed = await ctx.db
    .deleteFrom('signInCodes')
    .where(thisCode)
    .returning('tries')
    .executeTakeFirst();
  // A code that was guessed at still counts, or an outage would allow endless guesses.
  if (failed?.tries === 0) {
    await Promise.all(quotaKeys.map(key => returnQuota(ctx.db, key)));
  }
  return false;
}

export async function sendCode(ctx, { phone: typed, address, language }) {
  const phone = parsePhone(typed);
  const phoneHash = ctx.keyedHash('phone', phone);
  const code = ctx.random.digits(CODE_LENGTH);
  const fresh = {
    phoneHash,
    codeHash: ctx.keyedHash('code', phone, code),
    repeatHash: null,
    sent: false,
    tries: 0,
    expiresAt: after(ctx.now(), LIFETIME),
  };
  const quotaKeys = await ctx.transaction(async trx => {
    const saved = await trx
      .insertInto('signInCodes')
      .values(fresh)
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
      throw await refuseRepeat(ctx, trx, phoneHash);
    }
    return spendQuotas(ctx, trx, phone, address);
  });

  const text = translator(language)('texts.signInCode', { code });
  const delivery = deliver(ctx, { to: phone, text }, fresh, quotaKeys);
  // A slow text goes on, and its code works when it comes.
  const wasSent = await pTimeout(ctx.inBackground(delivery), {
    milliseconds: SEND_WAIT,
    message: false,
  });
  if (!wasSent) {
    throw new Refusal(wasSent === false ? 'TEXT_NOT_SENT' : 'CODE_DELAYED');
  }
  return {
    expiresInSeconds: LIFETIME / SECOND,
    resendInSeconds: RESEND_AFTER / SECOND,
  };
}

/**
 * Uses up the code and returns the phone number that it proves. `nonce` is a
 * secret of one browser's: when that browser repeats the latest try, as a double
 * tap does, it gets the same outcome and is not counted again.
 */
export async function redeemCode(ctx, { phone: typed, code, nonce }) {
  const phone = parsePhone(typed);
  const codeHash = ctx.keyedHash('code', phone, parseOneTimeCode(code));
  const repeatHash = nonce ? ctx.keyedHash('repeat', nonce, codeHash) : null;
  const isRepeat = sql`repeat_hash = ${repeatHash}`;
  // One statement counts the try and clears a match, so racing guesses gain nothing.
  const tried = await ctx.db
    .updateTable('signInCodes')
    .set({
      tries: sql`case when ${isRepeat} then tries else tries + 1 end`,
      codeHash: sql`nullif(code_hash, ${codeHash})`,
      repeatHash,
    })
    .where('phoneHash', '=', ctx.keyedHash('phone', phone))
    .where('expiresAt', '>', ctx.now())
    .where(sql`(${isRepeat} or code_hash is not null and tries < ${MAX_TRIES})`)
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
