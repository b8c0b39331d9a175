import assert from 'node:assert/strict';
import { it } from 'node:test';
import { checkGatewayAdapter, declarationOf } from './declarations.js';

for (const [methods, fault] of [
  [{ CREDIT: { entry: 'TYPED' } }, /bad methods\.CREDIT\b/],
  [{ CREDIT_CARD: { entry: 'POPUP' } }, /bad methods\.CREDIT_CARD\.entry/],
  [{ BOOKNLIFE: { entry: 'TYPED', canSave: true } }, /BOOKNLIFE\.canSave/],
  [{ CREDIT_CARD: { entry: 'WINDOW' } }, /lacks launch, readWebhook/],
  [{ CREDIT_CARD: { entry: 'TYPED', canSave: true } }, /lacks endBillingKey/],
]) {
  it(`refuses an adapter that only declares ${JSON.stringify(methods)}`, () =>
    assert.throws(() => checkGatewayAdapter({ methods }), fault));
}

it('offers only the declared methods, and reward cash', () => {
  const adapter = { methods: { CREDIT_CARD: { entry: 'WINDOW' } } };
  assert.deepEqual(
    ['CREDIT_CARD', 'MOBILE_PAY', 'REWARD_CASH'].map(
      method => declarationOf(adapter, method).isOffered,
    ),
    [true, false, true],
  );
});
