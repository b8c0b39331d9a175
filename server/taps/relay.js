import { sql } from 'kysely';
import { Refusal } from '../../core/rules/index.js';
import { findById } from '../db/queries.js';
import { orNotFound } from '../http/refusals.js';
import { issuerAuthorise, issuerChallenge } from '../providers/issuer/calls.js';
import {
  cardHashOf,
  findOpenAttempt,
  OPERATIONS,
  settleByAnswer,
  settleByProof,
} from './attempts.js';
import { encryptReference } from './references.js';

const DONE = { step: 'DONE', command: null };

async function authorise(ctx, name, subject, { selectReply, initReply }) {
  const { rows } =
    await sql`select nextval('attempt_serials') as serial`.execute(ctx.db);
  const grant = await issuerAuthorise(ctx, {
    operation: name,
    serial: rows[0].serial,
    cardNumber: subject.cardNumber,
    amount: subject.amount,
    selectReply,
    initReply,
  });
  if (!grant) {
    throw new Refusal('CARD_REPLY_INVALID');
  }
  return grant;
}

/** The write command is returned only after its attempt has committed. */
async function openAttempt(ctx, name, subject, grant, commit) {
  const operation = OPERATIONS[name];
  const { reference, terminal } = grant;
  // New with each attempt, so no earlier answer fits; and answering voids the write command.
  const nonce = ctx.random.hex(16);
  const id = ctx.random.uuid();
  const attempt = {
    id,
    operation: name,
    subjectId: subject.id,
    cardHash: cardHashOf(ctx, subject.cardNumber),
    status: 'OPEN',
    terminal,
    reference: encryptReference(ctx, id, reference),
    nonce,
    challenge: await issuerChallenge(ctx, { reference, nonce }),
    createdAt: ctx.now(),
  };
  return commit(attempt.id, async trx => {
    const locked = await operation.lock(trx, subject.id);
    const current = operation.subjectOf(locked);
    // The card's number is gone if its owner has just deleted their account.
    if (!current.cardNumber || !operation.needsWrite(current)) {
      return DONE;
    }
    const opened = await trx
      .insertInto('cardAttempts')
      .values(attempt)
      .onConflict(conflict => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!opened) {
      throw new Refusal('CARD_BUSY');
    }
    await operation.started(ctx, trx, locked, attempt.id, grant);
    return { step: 'WRITE', command: grant.command };
  });
}

/**
 * The one round trip in the middle of a tap, for a load or a debit. `tap.answer`
 * settles the card's open attempt, and `tap.initReply` asks for the write. The
 * step returned is WRITE or SETTLE, with a command for the card, or DONE.
 */
export async function relayTap(ctx, caller, name, id, tap, commit) {
  const operation = OPERATIONS[name];
  let subject = await findById(ctx.db, operation.table, id);
  orNotFound(subject?.userId === caller.id);
  if (!subject.cardNumber) {
    return DONE;
  }

  let open = await findOpenAttempt(ctx.db, cardHashOf(ctx, subject.cardNumber));
  if (open && tap.answer && (await settleByAnswer(ctx, open, tap.answer))) {
    open = undefined;
    subject = await findById(ctx.db, operation.table, id);
  }
  if (open?.subjectId === id) {
    return { step: 'SETTLE', command: open.challenge };
  }
  if (!tap.initReply || !operation.needsWrite(subject)) {
    return DONE;
  }

  // Another account's attempt is shown only to someone who has proved they hold the card.
  const grant = await authorise(ctx, name, subject, tap);
  return open
    ? { step: 'SETTLE', command: open.challenge }
    : openAttempt(ctx, name, subject, grant, commit);
}

export async function acceptProof(ctx, caller, name, id, body) {
  const subject = await findById(ctx.db, OPERATIONS[name].table, id);
  orNotFound(subject?.userId === caller.id);
  const attemptId = body.attemptId ?? subject.attemptId;
  const attempt = await findById(ctx.db, 'cardAttempts', attemptId);
  if (attempt?.subjectId !== id) {
    throw new Refusal('CARD_REPLY_INVALID');
  }
  await settleByProof(ctx, attempt, body.proof);
}
