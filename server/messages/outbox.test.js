import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { describe, it } from 'node:test';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { after, DAY, HOUR, MINUTE } from '../../core/rules/index.js';
import { fitForCarriers } from '../providers/sms/encoding.js';
import { replace } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';
import { LANGUAGES, TOPICS } from '../text/index.js';
import { cancelTexts, cancelTextsTo, queueText, textStatus } from './outbox.js';

const server = serverForThisFile();

async function queue({
  name = 'signInCode',
  values,
  language = 'en',
  until,
} = {}) {
  const { ctx } = server;
  const [phone, about] = [server.newPhone(), randomUUID()];
  const options = { about, until };
  await queueText(ctx, ctx.db, { phone, language }, name, values, options);
  const status = () =>
    ctx.db
      .selectFrom(sql`(select ${about}::uuid as id)`.as('subject'))
      .select(textStatus('subject.id', [name]).as('text'))
      .executeTakeFirst()
      .then(row => row.text);
  return { phone, about, status };
}

const onSend = (t, standIn) =>
  replace(t, server.ctx.providers.sms, 'send', standIn);
const isStored = async phone => (await server.dump()).includes(phone);

describe('a queued text', () => {
  it('waits, fails, is sent once, and then keeps no number', async t => {
    const { phone, status } = await queue();
    assert.equal(await status(), 'WAITING');
    const outage = onSend(t, async () => assert.fail());
    await server.advance(0);
    assert.equal(await status(), 'FAILING');
    outage.mock.restore();
    await server.advance(MINUTE);
    await server.advance(HOUR);
    assert.equal(await status(), 'SENT');
    assert.equal((await server.texts(phone)).length, 1);
    assert.equal(await isStored(phone), false);
  });

  it('is tried less and less often, and never once it is untrue', async t => {
    const { phone, status } = await queue({
      until: after(server.ctx.now(), HOUR),
    });
    const outage = onSend(t, async () => assert.fail());
    for (let minute = 0; minute < 60; minute += 2) {
      await server.advance(2 * MINUTE);
    }
    assert.equal(outage.mock.callCount(), 11);
    assert.equal(await status(), 'NOT_SENT');
    assert.equal(await isStored(phone), false);
    outage.mock.restore();
    await server.advance(31 * DAY);
    assert.deepEqual([await server.texts(phone), await status()], [[], null]);
  });

  it('is cancelled by its subject, name or number', async () => {
    const { db } = server.ctx;
    const texts = [await queue(), await queue(), await queue(), await queue()];
    await cancelTexts(db, texts[0].about);
    await cancelTexts(db, texts[1].about, ['gift']);
    await cancelTextsTo(db, texts[2].phone);
    await cancelTextsTo(db, texts[3].phone, { except: ['signInCode'] });
    await server.advance(0);
    assert.deepEqual(await Promise.all(texts.map(text => text.status())), [
      'NOT_SENT',
      'SENT',
      'NOT_SENT',
      'SENT',
    ]);
    assert.deepEqual(await server.texts(texts[0].phone), []);
    assert.equal(await isStored(texts[0].phone), false);
  });

  it('is SENT if it was cancelled too late, and is not retried if that try failed', async t => {
    const [late, failed] = [await queue(), await queue()];
    const sending = onSend(t, async (real, message) => {
      await cancelTextsTo(server.ctx.db, message.to);
      assert.equal(message.to, late.phone);
    });
    await server.advance(0);
    await server.advance(HOUR);
    assert.deepEqual(
      [await late.status(), await failed.status(), sending.mock.callCount()],
      ['SENT', 'NOT_SENT', 2],
    );
  });
});

// The 2,350 syllables and the symbols of KS X 1001 have both bytes in A1 to FE.
const EUC_KR = /^(?:[\n -~]|[\xa1-\xfe]{2})*$/;
const AWKWARD = '똠얌꿍 Café™ ₩5,000 — 🎁👍🏽 •••• 4242\u00a0ก';

function valuesFor(wording, word) {
  const placeholders = [...wording.matchAll(/{{(\w+)(?:, (\w+))?/g)];
  const sample = format => (format === 'won' ? 12000 : server.ctx.now());
  return Object.fromEntries(
    placeholders.map(([, key, format]) => [
      key,
      format ? sample(format) : word,
    ]),
  );
}

it('sends every text of every topic in EUC-KR, and says which need an LMS', async t => {
  const sending = onSend(t, async () => {});
  let queued = 0;
  for (const topic of TOPICS) {
    for (const language of LANGUAGES) {
      for (const [name, wording] of Object.entries(
        topic[language].texts ?? {},
      )) {
        for (const word of ['123456', AWKWARD]) {
          await queue({ name, language, values: valuesFor(wording, word) });
          queued++;
        }
        assert.equal(fitForCarriers(wording).text, wording);
      }
    }
  }
  await server.advance(0);

  const sent = sending.mock.calls.map(call => call.arguments[0]);
  assert.equal(sent.length, queued);
  for (const { text, type } of sent) {
    const bytes = iconv.encode(text, 'euc-kr');
    assert.equal(new TextDecoder('euc-kr').decode(bytes), text);
    assert.match(bytes.toString('latin1'), EUC_KR, text);
    assert.doesNotMatch(text, /{{|texts\./);
    assert.equal(type, bytes.length > 90 ? 'LMS' : 'SMS');
  }
  assert.deepEqual(
    new Set(sent.map(each => each.type)),
    new Set(['SMS', 'LMS']),
  );
});

it('keeps the meaning of what EUC-KR lacks, and counts a syllable as two bytes', () => {
  assert.equal(
    fitForCarriers(`${AWKWARD} ${'한글'.normalize('NFD')}`).text,
    'ㄸㅗㅁ얌꿍 Cafe™ KRW 5,000 -  **** 4242 ? 한글',
  );
  assert.equal(fitForCarriers('가'.repeat(45)).type, 'SMS');
  assert.equal(fitForCarriers(`${'가'.repeat(45)}.`).type, 'LMS');
});
