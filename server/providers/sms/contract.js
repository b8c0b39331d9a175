import assert from 'node:assert/strict';
import { describe, it } from 'node:test';

/** `setUp()` gives { sms, phone, received() }: the texts that `phone` has had, newest first. */
export function describeSmsContract(name, setUp) {
  describe(`${name} keeps the SMS contract`, () => {
    it('delivers Korean, symbols and a link unchanged', async () => {
      const { sms, phone, received } = await setUp();
      const text = '충전 10,000원 <&"> https://localhost/r/1';
      await sms.send({ to: phone, text, type: 'SMS' });
      assert.equal((await received())[0], text);
    });

    it('delivers a text over 90 bytes whole', async () => {
      const { sms, phone, received } = await setUp();
      const text = '교통카드 '.repeat(50).trim();
      await sms.send({ to: phone, text, type: 'LMS' });
      assert.equal((await received())[0], text);
    });
  });
}
