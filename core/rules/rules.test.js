import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import fc from 'fast-check';
import en from '../text/en.js';
import ko from '../text/ko.js';
import * as rules from './index.js';

const outcome = (rule, ...input) => {
  const { value, refusal } = rules.tryRule(rule, ...input);
  return refusal ? refusal.code : value;
};

const SPELLINGS = {
  parsePhone: [
    ['010-9876-5432', '+821098765432'],
    ['(010) 9876.5432', '+821098765432'],
    ['+82 (0)10 9876 5432', '+821098765432'],
    ['\u202d０１０\u2013９８７６\u2013５４３２\u202c', '+821098765432'],
    ['010-9876-5432\ufe0f', '+821098765432'],
    ['\u3164010\u180e9876\u{e0101}54\u000032\u034f', '+821098765432'],
    ['tel:+821098765432', '+821098765432'],
    ['+81 90 1234 5678', '+819012345678'],
    ['010-9876-543', 'PHONE_TOO_SHORT'],
    ['010-12', 'PHONE_TOO_SHORT'],
    ['010-1234-5', 'PHONE_TOO_SHORT'],
    ['+82 010 12', 'PHONE_TOO_SHORT'],
    ['010-9876-54321', 'PHONE_TOO_LONG'],
    ['031-987-6543', 'PHONE_NOT_MOBILE'],
    ['1 202 555 0143', 'PHONE_NOT_MOBILE'],
    ['8123 4567', 'PHONE_NOT_MOBILE'],
    ['86 131 2345 6789', 'PHONE_NOT_MOBILE'],
    ['010-9876-543O', 'DIGITS_ONLY'],
    ['  ', 'REQUIRED'],
  ],
  parseRechargeAmount: [
    [20000, 20000],
    ['￦ ２０，０００', 20000],
    ['20\u00a0000 원', 20000],
    ['\\20,000', 20000],
    ['2만원', 20000],
    ['만 5천', 15000],
    ['20,00', 'AMOUNT_NOT_WHOLE'],
    ['20.000', 'AMOUNT_NOT_WHOLE'],
    ['-2000', 'AMOUNT_NOT_WHOLE'],
    ['2e4', 'AMOUNT_NOT_WHOLE'],
    ['원', 'AMOUNT_NOT_WHOLE'],
    ['0', 'AMOUNT_TOO_SMALL'],
    ['60000', 'AMOUNT_TOO_LARGE'],
    ['2500', 'AMOUNT_STEP'],
  ],
  parseCardExpiry: [
    ['7/31', '07/31'],
    ['0731', '07/31'],
    ['07 / 2031', '07/31'],
    ['072031', '07/31'],
    ['31/07', 'EXPIRY_MONTH'],
    ['7', 'EXPIRY_FORMAT'],
  ],
  parseBirthDate: [
    ['880229', '880229'],
    ['1988.2.29', '880229'],
    ['19880229', '880229'],
    ['890229', 'NO_SUCH_DATE'],
    ['8802', 'BIRTH_DATE_FORMAT'],
  ],
  parseDate: [
    ['2031. 7. 9.', '2031-07-09'],
    ['2031년 7월 9일', '2031-07-09'],
    ['20310709', '2031-07-09'],
    ['07/09/2031', 'DATE_YEAR_FIRST'],
    ['07092031', 'DATE_YEAR_FIRST'],
    ['2031-04-31', 'NO_SUCH_DATE'],
  ],
  parseOneTimeCode: [
    ['００７ ００７', '007007'],
    ['00700', 'WRONG_LENGTH'],
  ],
};

for (const [name, spellings] of Object.entries(SPELLINGS)) {
  describe(name, () => {
    for (const [typed, meaning] of spellings) {
      it(`reads ${JSON.stringify(typed)} as ${meaning}`, () => {
        assert.equal(outcome(rules[name], typed), meaning);
      });
    }

    it('gives any text a value, or a refusal with words in both languages', () => {
      const text = fc.oneof(
        fc.string({ unit: 'binary', maxLength: 300 }),
        fc.stringMatching(/^[0-9 +,./만천-]{0,16}$/),
      );
      const isExplained = typed => {
        const { refusal } = rules.tryRule(rules[name], typed);
        return (
          !refusal ||
          (refusal.code in en.refusals && refusal.code in ko.refusals)
        );
      };
      fc.assert(fc.property(text, isExplained), { seed: 1, numRuns: 300 });
    });
  });
}

describe('the balance limit', () => {
  const load = card => outcome(rules.balanceAfterLoad, card);

  it('allows exactly ₩500,000 and nothing more', () => {
    assert.equal(load({ balance: 490000, amount: 10000 }), 500000);
    assert.equal(load({ balance: 490001, amount: 10000 }), 'BALANCE_LIMIT');
  });

  it("counts waiting loads and the card's own maximum", () => {
    assert.equal(
      load({ balance: 480000, waiting: 20000, amount: 1000 }),
      'BALANCE_LIMIT_WAITING',
    );
    assert.equal(
      load({ balance: 85000, maxBalance: 90000, amount: 10000 }),
      'BALANCE_LIMIT',
    );
  });
});

describe('reward cash', () => {
  const charge = (rewardPart, rewardCash) =>
    outcome(rules.chargeAfterReward, { amount: 5000, rewardPart, rewardCash });

  it('is at most the amount and at most what the user has', () => {
    assert.equal(charge(3000, 3000), 2000);
    assert.equal(charge(3001, 3000), 'REWARD_TOO_LOW');
    assert.equal(charge(6000, 9000), 'REWARD_ABOVE_AMOUNT');
  });
});

describe('payment details', () => {
  const typed = {
    number: '5555-5555 5555-4444\n',
    expiry: '731',
    birthDate: '1988-02-29',
    pinPrefix: '０７',
  };

  it('come out clean, without fields that the method lacks', () => {
    assert.deepEqual(
      rules.parsePaymentDetails('CREDIT_CARD', { ...typed, cvc: '123' }),
      {
        number: '5555555555554444',
        expiry: '07/31',
        birthDate: '880229',
        pinPrefix: '07',
      },
    );
  });

  it("take a company's business number in place of a date of birth", () => {
    const holder = birthDate =>
      outcome(
        () =>
          rules.parsePaymentDetails('CREDIT_CARD', { ...typed, birthDate })
            .birthDate,
      );
    assert.equal(holder('120-81-00001'), '1208100001');
    assert.equal(holder('120-81-0000'), 'BIRTH_DATE_FORMAT');
  });

  it('name the field that is wrong', () => {
    const mistyped = { ...typed, number: '5555555555554445' };
    assert.throws(() => rules.parsePaymentDetails('CREDIT_CARD', mistyped), {
      code: 'CARD_NUMBER_MISTYPED',
      field: 'number',
    });
  });

  it('have a label for every field and choice in both languages', () => {
    for (const [method, { fields }] of Object.entries(rules.PAYMENT_METHODS)) {
      for (const text of [ko, en]) {
        assert.ok(text.methods[method], method);
        for (const { name, choices = [] } of fields) {
          assert.ok(text.fields[method][name], name);
          choices.forEach(choice => assert.ok(text.choices[choice], choice));
        }
      }
    }
  });
});

it('turns the Seoul day at 15:00 UTC', () => {
  assert.equal(rules.seoulDay('2027-01-31T14:59:59Z'), '2027-01-31');
  assert.equal(rules.seoulMonth('2027-01-31T15:00:00Z'), '2027-02');
});

it("keeps a person's words, without control characters", () => {
  assert.equal(rules.parseWords(' 엄마\0\n<b>👨‍👩‍👧 ', 20), '엄마 <b>👨‍👩‍👧');
  assert.equal(rules.parseWords('\u3164\u200b', 20), null);
  assert.equal(outcome(rules.parseWords, '가'.repeat(21), 20), 'TEXT_TOO_LONG');
});
