import assert from 'node:assert/strict';
import { it } from 'node:test';
import { MINUTE } from '../../core/rules/index.js';
import { replace } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

for (const [name, operation] of [
  ['supplier', 'reserve'],
  ['supplier', 'issue'],
  ['sms', 'send'],
]) {
  it(`sends a gift after a ${name} ${operation} that never answers`, async t => {
    const user = await server.signIn({ rewardCash: 3000 });
    const recipientPhone = server.newPhone();
    let answer = async () => assert.fail();
    const standIn = replace(t, server.ctx.providers[name], operation, () =>
      answer(),
    );
    const gift = { productId: 'gimbap', payWith: 'REWARD_CASH' };
    await user.post('/vouchers', { ...gift, recipientPhone });

    answer = () => {
      t.mock.timers.enable({ apis: ['setTimeout'] });
      setImmediate(() => {
        t.mock.timers.tick(MINUTE);
        t.mock.timers.reset();
      });
      return new Promise(() => {});
    };
    await server.advance(MINUTE);
    assert.equal(standIn.mock.callCount() > 0, true);

    standIn.mock.restore();
    await server.advance(MINUTE);
    assert.equal((await server.texts(recipientPhone)).length, 1);
  });
}
