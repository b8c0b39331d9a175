import assert from 'node:assert/strict';
import { it } from 'node:test';
import { DAY, MINUTE } from '../core/rules/index.js';
import { LEASE } from '../server/db/leases.js';
import { MAX_IN_FLIGHT } from '../server/jobs.js';
import { ask, replace } from '../server/testing/steps.js';
import {
  addUnloadedRecharges,
  healthyBehindHanging,
  refundBacklog,
  textBacklog,
  untilRefunded,
} from './testing/backlogs.js';
import {
  eventually,
  fail,
  hang,
  serviceForThisFile,
} from './testing/service.js';

const PROCESSES = 2;
const service = serviceForThisFile({ processes: PROCESSES });
const inTime = { timeout: MINUTE };

it(
  'sends no text twice from two processes through a slow provider',
  inTime,
  async () => {
    assert.deepEqual(await textBacklog(service, 50), {
      reached: 50,
      sentTwice: 0,
    });
  },
);

it(
  'pays refunds side by side, within the bound, and each once',
  inTime,
  async () => {
    const { calls, mostAtOnce } = await refundBacklog(service, 500);
    assert.equal(calls, 500);
    assert.ok(
      mostAtOnce > PROCESSES && mostAtOnce <= PROCESSES * MAX_IN_FLIGHT,
    );
  },
);

it('resumes refunds by itself after an outage of weeks', inTime, async t => {
  const { gateway } = service.providers;
  const outage = replace(t, gateway, 'refund', fail('503 Unavailable'));
  const [id] = await addUnloadedRecharges(service, 1);
  for (let tries = 1; tries <= 12; tries++) {
    await eventually(async () => {
      await service.age(DAY);
      assert.ok(outage.mock.callCount() >= tries);
    });
  }
  outage.mock.restore();
  await eventually(async () => {
    await service.age(15 * MINUTE);
    assert.equal(await service.booked(id), 'REFUNDED 10000');
  });
  await untilRefunded(service, id);
});

it("sends a killed process's text once its lease ends, as an LMS with no won sign", async t => {
  const [user, payer] = [await service.signIn(), { phone: service.newPhone() }];
  const { sms } = service.providers;
  const silent = replace(t, sms, 'send', hang);
  await ask(user, payer, service.newCard());
  await eventually(() => assert.equal(silent.mock.callCount(), 1));
  assert.equal(silent.mock.calls[0].arguments[0].type, 'LMS');
  await service.restart();
  silent.mock.restore();

  await service.age(LEASE);
  await eventually(async () =>
    assert.match((await service.texts(payer.phone)).join(), /KRW 10,000/),
  );
});

it(
  'pays a healthy refund while the ones before it still hang',
  inTime,
  async () => {
    assert.ok((await healthyBehindHanging(service, 60)) < 30);
  },
);
