import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, HOUR, MINUTE, SECOND } from '../../core/rules/index.js';
import { times } from '../testing/steps.js';
import { serverForThisFile } from '../testing/testServer.js';

const server = serverForThisFile();

async function watchAd(user) {
  const { ticket, seconds, code } = await user.post('/rewards/ad-tickets');
  await server.advance((seconds ?? 0) * SECOND);
  return { code, claim: () => user.post('/rewards/ad', { ticket }) };
}

it('pays an ad ticket once, to its holder, after the ad', async () => {
  const [user, other] = await times(2, () => server.signIn());
  const { ticket } = await user.post('/rewards/ad-tickets');
  assert.equal(
    (await user.post('/rewards/ad', { ticket })).code,
    'AD_NOT_WATCHED',
  );
  await server.advance(5 * SECOND);
  assert.equal(
    (await other.post('/rewards/ad', { ticket })).code,
    'AD_NOT_WATCHED',
  );

  await times(5, () => user.post('/rewards/ad', { ticket }));
  assert.equal(await user.rewardCash(), 20);
});

it('pays an ad that is claimed hours later, by a phone that was offline', async () => {
  const user = await server.signIn();
  const { claim } = await watchAd(user);
  await server.advance(DAY - MINUTE);
  assert.equal((await claim()).rewardCash, 20);
});

it('caps ads at ten and check-in at one a day, even for an account made anew', async () => {
  const user = await server.signIn();
  await times(5, () => user.post('/rewards/checkin'));
  for (let ad = 0; ad < 10; ad++) {
    await (await watchAd(user)).claim();
  }
  const { rewardCash, items, ads, checkIn } = await user.get('/rewards');
  assert.deepEqual(
    [rewardCash, items.length, ads.left, checkIn.left],
    [250, 11, 0, 0],
  );

  await user.send('DELETE', '/account');
  await server.advance(MINUTE);
  const again = await server.signIn({ phone: user.phone });
  assert.equal((await again.post('/rewards/checkin')).code, 'CHECKED_IN');
  assert.equal((await watchAd(again)).code, 'ADS_WATCHED');
});

it('starts a new day at midnight in Seoul', async () => {
  const user = await server.signIn();
  await user.post('/rewards/checkin');
  const { resetsInSeconds } = await user.get('/rewards');
  assert.equal(Math.round((resetsInSeconds * SECOND) / HOUR), 14);
  await server.advance((resetsInSeconds - 1) * SECOND);
  assert.equal((await user.post('/rewards/checkin')).code, 'CHECKED_IN');
  await server.advance(SECOND);
  assert.equal((await user.post('/rewards/checkin')).rewardCash, 100);
});
