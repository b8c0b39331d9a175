import { Refusal } from '../../core/rules/index.js';
import { statusIn } from '../db/queries.js';
import {
  issuerVerifyAnswer,
  issuerVerifyProof,
} from '../providers/issuer/calls.js';
import { loading } from './loading.js';
import { debiting } from './debiting.js';
import { referenceOf } from './references.js';

export const OPERATIONS = { LOAD: loading, DEBIT: debiting };

// By hash, so an attempt can still be settled after its owner's account is gone.
export const cardHashOf = (ctx, number) => ctx.keyedHash('card', number);

export const findOpenAttempt = (db, cardHash) =>
  db
    .selectFrom('cardAttempts')
    .selectAll()
    .where('cardHash', '=', cardHash)
    .where(statusIn('OPEN'))
    .executeTakeFirst();

/** Records what became of an attempt. Only the first firm outcome counts. */
export async function closeAttempt(ctx, trx, attempt, outcome, balanceAfter) {
  const operation = OPERATIONS[attempt.operation];
  const locked = await operation.lock(trx, attempt.subjectId);
  const closed = await trx
    .updateTable('cardAttempts')
    .set({ status: outcome, nonce: null, challenge: null })
    // The phone's proof may still turn up for an attempt that has rolled off the log.
    .$if(outcome !== 'UNKNOWN', query => query.set({ reference: null }))
    .where('id', '=', attempt.id)
    .where('status', 'in', ['OPEN', 'UNKNOWN'])
    .returning('id')
    .executeTakeFirst();
  if (closed && outcome === 'LANDED') {
    await operation.landed(ctx, trx, locked, balanceAfter ?? null);
  }
  if (closed && outcome === 'NOT_LANDED') {
    await operation.missed(ctx, trx, locked);
  }
  return Boolean(closed);
}

/** False unless this is the card's signed answer to this attempt's own challenge. */
export async function settleByAnswer(ctx, attempt, answer) {
  const verdict = await issuerVerifyAnswer(ctx, {
    reference: referenceOf(ctx, attempt),
    nonce: attempt.nonce,
    answer,
  });
  if (verdict) {
    await ctx.transaction(trx =>
      closeAttempt(ctx, trx, attempt, verdict.outcome, verdict.balanceAfter),
    );
  }
  return Boolean(verdict);
}

export async function settleByProof(ctx, attempt, proof) {
  if (attempt.status === 'LANDED') {
    return;
  }
  const verdict =
    attempt.reference &&
    (await issuerVerifyProof(ctx, {
      reference: referenceOf(ctx, attempt),
      proof,
    }));
  if (!verdict) {
    throw new Refusal('CARD_REPLY_INVALID');
  }
  await ctx.transaction(trx =>
    closeAttempt(ctx, trx, attempt, 'LANDED', verdict.balance),
  );
}
