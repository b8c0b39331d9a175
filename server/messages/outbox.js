import { after, DAY, MINUTE } from '../../core/rules/index.js';
import { claimDue } from '../db/queries.js';
import { askProvider } from '../providers/ask.js';
import { translator } from '../text/index.js';

/** Queued in the caller's transaction, so a text goes out only if its news is true. */
export async function queueText(ctx, trx, to, name, values, until) {
  if (!to.phone) {
    return;
  }
  await trx
    .insertInto('outbox')
    .values({
      phone: to.phone,
      text: translator(to.language)(`texts.${name}`, values),
      dueAt: ctx.now(),
      expiresAt: until ?? after(ctx.now(), 3 * DAY),
    })
    .execute();
}

export const sendTexts = {
  due: ctx => claimDue(ctx, 'outbox', MINUTE),
  async run(ctx, { id, phone, text }) {
    await askProvider(ctx, 'sms', 'send', { to: phone, text });
    await ctx.db.deleteFrom('outbox').where('id', '=', id).execute();
  },
};
