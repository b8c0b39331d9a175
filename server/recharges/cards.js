import { sql } from 'kysely';
import { capabilityOf } from '../../core/card/index.js';
import {
  balanceAfterLoad,
  maskCardNumber,
  parseDigits,
  Refusal,
} from '../../core/rules/index.js';
import { statusIn } from '../db/queries.js';
import * as s from '../http/schemas.js';
import { issuerServes } from '../providers/issuer/calls.js';

/** The card as the app read it, if the issuer can write to it. Checked before any payment. */
export async function acceptCard(ctx, card) {
  const number = parseDigits(card.number, [16]);
  if (capabilityOf(card.type) !== 'FULL') {
    throw new Refusal('CARD_READ_ONLY');
  }
  if (!(await issuerServes(ctx, { number, type: card.type }))) {
    throw new Refusal(
      ctx.settings.sandbox ? 'CARD_NOT_SIMULATED' : 'CARD_NOT_SERVED',
    );
  }
  return {
    cardNumber: number,
    cardType: card.type,
    cardBalance: card.balance,
    cardMaxBalance: card.maxBalance ?? null,
  };
}

export const cardColumnsOf = row => ({
  cardNumber: row.cardNumber,
  cardType: row.cardType,
  cardBalance: row.cardBalance,
  cardMaxBalance: row.cardMaxBalance,
});

/**
 * Refuses a load that would not fit after those already waiting. Only this
 * owner's count: anyone can claim a card number, and must not fill its room.
 */
export async function checkRoom(db, ownerId, card, amount) {
  const { waiting } = await db
    .selectFrom('recharges')
    .select(sql`coalesce(sum(amount), 0)`.as('waiting'))
    .where('userId', '=', ownerId)
    .where(statusIn('CREATED', 'PAID', 'LOADING'))
    .where('cardNumber', '=', card.cardNumber)
    .where('paymentId', 'is not', null)
    .where('refundReason', 'is', null)
    .executeTakeFirst();
  const { cardBalance: balance, cardMaxBalance: maxBalance } = card;
  balanceAfterLoad({ balance, maxBalance, waiting, amount });
}

export const cardViewSchema = {
  cardId: s.orNull(s.id),
  card: s.object({
    type: s.string,
    number: s.orNull(s.string),
    masked: s.orNull(s.string),
  }),
};

/** Only the owner sees the whole number. `cardId` is the same for one owner and card. */
export function presentCard(ctx, row, ownerId, viewerId) {
  const { cardNumber: number, cardType: type } = row;
  const hash = ctx.keyedHash('cardId', ownerId, number);
  const cardId = Buffer.from(hash, 'base64url')
    .toString('hex')
    .replace(/^(.{8})(.{4}).(...).(...)(.{12}).*/, '$1-$2-8$3-8$4-$5');
  return {
    cardId: number && cardId,
    card: {
      type,
      number: viewerId === ownerId ? number : null,
      masked: number && maskCardNumber(number),
    },
  };
}
