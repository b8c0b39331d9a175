import stringify from 'safe-stable-stringify';
import { after, DAY, Refusal, SECOND } from '../../core/rules/index.js';
import { statusCodeOf } from '../http/refusals.js';
import { explain } from '../text/index.js';
import { dropKeysIfDeleted } from '../users/users.js';

const KEPT_FOR = 8 * DAY;
// A call that has not answered by now died with its process.
const RUNS_AT_MOST = 20 * SECOND;

class KeySeen extends Error {}

const whereKey = (query, { userId, key }) =>
  query.where('userId', '=', userId).where('key', '=', key);

export const findKey = (ctx, call) =>
  whereKey(ctx.db.selectFrom('idempotencyKeys'), call)
    .selectAll()
    .executeTakeFirst();

/** True if this is the key's first use. Waits for a first use that has yet to commit. */
export async function claimKey(ctx, db, { userId, key }, values) {
  const createdAt = ctx.now();
  const expiresAt = after(createdAt, KEPT_FOR);
  const claimed = await db
    .insertInto('idempotencyKeys')
    .values({ userId, key, createdAt, expiresAt, ...values })
    .onConflict(conflict => conflict.doNothing())
    .returning('key')
    .executeTakeFirst();
  return Boolean(claimed);
}

async function replay(ctx, call, fingerprint, present) {
  const first = await findKey(ctx, call);
  if (!first) {
    // The account was deleted meanwhile, and its keys with it.
    throw new Refusal('SIGNED_OUT');
  }
  if (first.fingerprint === null) {
    throw new Refusal('KEY_CLOSED');
  }
  if (first.fingerprint !== fingerprint) {
    throw new Refusal('KEY_REUSED');
  }
  if (first.reply !== null) {
    return { statusCode: first.statusCode, body: JSON.parse(first.reply) };
  }
  if (ctx.now() - first.createdAt < RUNS_AT_MOST) {
    throw new Refusal('KEY_IN_USE');
  }
  return present(first.subjectId);
}

/**
 * Runs `act` at most once for a user's key, and gives every repeat the same reply.
 *
 * `act(commit)` makes its change inside `commit(subjectId, trx => …)`, which claims
 * the key in the same transaction: after a crash there are both, or neither.
 * `present(subjectId, actsResult)` gives `{ statusCode, body }`.
 * A refusal is kept too, or a slow duplicate could succeed after the user was told no.
 */
export async function once(ctx, call, { act, present }) {
  // Keyed, because the content may hold payment details.
  const fingerprint = ctx.keyedHash('call', stringify(call.content));
  let committedId;
  const commit = async (subjectId, work) => {
    const result = await ctx.transaction(async trx => {
      if (!(await claimKey(ctx, trx, call, { fingerprint, subjectId }))) {
        throw new KeySeen();
      }
      return work(trx);
    });
    committedId = subjectId;
    return result;
  };

  let answer;
  try {
    const result = await act(commit);
    answer = await present(committedId, result);
  } catch (error) {
    if (error instanceof KeySeen) {
      return replay(ctx, call, fingerprint, present);
    }
    if (!(error instanceof Refusal)) {
      throw error;
    }
    answer = { statusCode: statusCodeOf(error), body: explain(call.t, error) };
  }

  const kept = {
    statusCode: answer.statusCode,
    reply: JSON.stringify(answer.body),
  };
  if (committedId) {
    await whereKey(ctx.db.updateTable('idempotencyKeys'), call)
      .set(kept)
      .execute();
  } else if (await claimKey(ctx, ctx.db, call, { fingerprint, ...kept })) {
    // The reply may quote a card number, which must not outlive the account.
    await dropKeysIfDeleted(ctx.db, call.userId);
  } else {
    return replay(ctx, call, fingerprint, present);
  }
  return answer;
}
