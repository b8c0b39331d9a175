import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import {
  after,
  checkMove,
  HOUR,
  MINUTE,
  MOVES,
  orderStage,
  rechargeStage,
  requestStage,
} from './index.js';

const now = new Date('2027-03-02T01:00:00Z');
const ago = span => after(now, -span).toISOString();

const paying = (age, waitingFor = null) => ({
  status: 'CREATED',
  payment: {
    createdAt: ago(age),
    expiresAt: ago(age - 3 * MINUTE),
    waitingFor,
  },
});
const attempt = (age, status = 'OPEN') => ({ status, createdAt: ago(age) });
const refunding = status => ({ status: 'PAID', refund: { status } });

function check(stageOf, rows) {
  for (const [title, row, stage] of rows) {
    it(`${title} is ${stage}`, () => assert.equal(stageOf(row, now), stage));
  }
}

describe('a recharge', () =>
  check(rechargeStage, [
    ['with no payment', { status: 'CREATED' }, 'UNPAID'],
    ['waiting for a code', paying(MINUTE, 'CODE'), 'NEEDS_USER'],
    ['whose code has lapsed', paying(3 * MINUTE, 'CODE'), 'CHECKING'],
    ['with no answer', paying(23 * HOUR), 'CHECKING'],
    ['with no answer for a day', paying(25 * HOUR), 'IN_REVIEW'],
    ['that is paid', { status: 'PAID' }, 'READY'],
    ['claimed for a refund', refunding('PENDING'), 'REFUNDING'],
    ['whose refund is stuck', refunding('STUCK'), 'IN_REVIEW'],
    ['torn', { status: 'LOADING', attempt: attempt(HOUR) }, 'UNCONFIRMED'],
    [
      'torn a day ago',
      { status: 'LOADING', attempt: attempt(25 * HOUR) },
      'IN_REVIEW',
    ],
    [
      "rolled off the card's log",
      { status: 'LOADING', attempt: attempt(HOUR, 'UNKNOWN') },
      'IN_REVIEW',
    ],
  ]));

describe('a request', () => {
  const tried = (status, outcome) => ({
    status,
    recharge: { status: outcome },
  });
  check(requestStage, [
    ['just sent', { status: 'SENT' }, 'UNPAID'],
    ['being paid', { status: 'SENT', recharge: paying(0) }, 'CHECKING'],
    ['after a failed try', tried('SENT', 'FAILED'), 'UNPAID'],
    ['after a try that was given back', tried('SENT', 'REFUNDED'), 'UNPAID'],
    ['declined after such a try', tried('DECLINED', 'REFUNDED'), 'FAILED'],
    ['that lapsed', { status: 'EXPIRED' }, 'FAILED'],
    [
      'whose refund stalls',
      { status: 'EXPIRED', paidAt: now, recharge: refunding('PENDING') },
      'REFUNDING',
    ],
  ]);
});

describe('an order', () =>
  check(orderStage, [
    ['with stock set aside', { status: 'RESERVED' }, 'UNPAID'],
    ['torn', { status: 'DEBITING', attempt: attempt(HOUR) }, 'UNCONFIRMED'],
    ['with no code yet', { status: 'PAID', paidAt: now }, 'ISSUING'],
    [
      'with no code for a day',
      { status: 'PAID', paidAt: ago(25 * HOUR) },
      'IN_REVIEW',
    ],
    ['cancelled unpaid', { status: 'CANCELLED' }, 'FAILED'],
    ['cancelled once paid', { status: 'CANCELLED', paidAt: now }, 'REFUNDED'],
  ]));

describe('the legal moves', () => {
  it('lead only to statuses of the same table', () => {
    for (const moves of Object.values(MOVES)) {
      const targets = Object.values(moves).flat();
      assert.deepEqual(
        targets.filter(status => !moves[status]),
        [],
      );
    }
  });

  it('never refund money that may be on the card, or load money given back', () => {
    for (const [from, to] of [
      ['LOADING', 'REFUNDED'],
      ['LOADED', 'REFUNDED'],
      ['REFUNDED', 'LOADING'],
      ['FAILED', 'LOADING'],
    ]) {
      assert.throws(() => checkMove(MOVES.recharge, from, to), /Illegal move/);
    }
  });
});
