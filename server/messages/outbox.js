import { sql } from 'kysely';
import { after, DAY } from '../../core/rules/index.js';
import { backoff, leasedJob } from '../db/leases.js';
import { updateById } from '../db/queries.js';
import { sendSms } from '../providers/sms/calls.js';
import { translator } from '../text/index.js';

/** FAILING has failed at least once and is still being tried. NOT_SENT never will be. */
export const TEXT_STATUSES = ['WAITING', 'FAILING', 'SENT', 'NOT_SENT'];

const TRIED_FOR = 3 * DAY;
const STATUS_KEPT_FOR = 30 * DAY;

const ended = status => ({ status, phone: null, text: null, dueAt: null });

/**
 * Queues a text in the caller's transaction, so it goes out only if that commits.
 * `about` is the id of the row it tells of, and `until` is when it stops being true.
 */
export async function queueText(ctx, trx, to, name, values, options = {}) {
  if (!to.phone) {
    return;
  }
  const now = ctx.now();
  const { about, until = after(now, TRIED_FOR) } = options;
  await trx
    .insertInto('outbox')
    .values({
      about,
      name,
      status: 'WAITING',
      phone: to.phone,
      text: translator(to.language)(`texts.${name}`, values),
      createdAt: now,
      dueAt: now,
      sendUntil: until,
      expiresAt: after(until, STATUS_KEPT_FOR),
    })
    .execute();
}

const cancelWaiting = trx =>
  trx
    .updateTable('outbox')
    .set(ended('NOT_SENT'))
    .where('dueAt', 'is not', null);

/** Cancels the unsent texts about a row: all of them, or those with these names. */
export const cancelTexts = (trx, about, names) =>
  cancelWaiting(trx)
    .where('about', '=', about)
    .$if(Boolean(names), query => query.where('name', 'in', names))
    .execute();

export const cancelTextsTo = (trx, phone, { except } = {}) =>
  cancelWaiting(trx)
    .where('phone', '=', phone)
    .$if(Boolean(except), query => query.where('name', 'not in', except))
    .execute();

/**
 * Selects what became of the texts with these names about the row whose id is in
 * `column`: SENT if any was, otherwise the newest one's status, or null if there is none.
 */
export const textStatus = (column, names) =>
  sql`(select o.status from outbox o
       where o.about = ${sql.ref(column)} and o.name in (${sql.join(names)})
       order by o.status = 'SENT' desc, o.id desc limit 1)`;

export const sendTexts = leasedJob({
  table: 'outbox',
  retryAfter: ({ createdAt, sendUntil }, now) =>
    Math.min(backoff(createdAt, now), sendUntil - now),
  async run(ctx, { id, phone, text, sendUntil }) {
    if (sendUntil <= ctx.now()) {
      return updateById(ctx.db, 'outbox', id, ended('NOT_SENT'));
    }
    try {
      await sendSms(ctx, { to: phone, text });
    } catch {
      return ctx.db
        .updateTable('outbox')
        .set({ status: 'FAILING' })
        .where('id', '=', id)
        .where('status', '=', 'WAITING')
        .execute();
    }
    // Also if it was cancelled while on its way: it did go out.
    return updateById(ctx.db, 'outbox', id, ended('SENT'));
  },
});
