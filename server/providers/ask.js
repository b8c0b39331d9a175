import pTimeout, { TimeoutError } from 'p-timeout';
import { MINUTE, SECOND } from '../../core/rules/index.js';
import { causeOf } from './cause.js';

/**
 * Declares one function of an adapter as `(ctx, fields) => answer`. The call
 * times out, at a job's deadline if that is sooner, and a failure is logged,
 * counted and thrown. `parse` throws on an answer outside the contract.
 */
export const providerCall =
  (provider, operation, { timeout = MINUTE, parse = answer => answer } = {}) =>
  async (ctx, fields) => {
    const timeLeft = ctx.deadline ? ctx.deadline - ctx.now() : Infinity;
    if (timeLeft <= 0) {
      throw new TimeoutError("The job's lease is ending");
    }
    const milliseconds = Math.min(timeout, timeLeft);
    const message = `No answer in ${Math.round(milliseconds / SECOND)} s`;
    const call = `${provider}.${operation}`;
    try {
      const asking = Promise.resolve(
        ctx.providers[provider][operation](fields),
      );
      const answer = parse(await pTimeout(asking, { milliseconds, message }));
      ctx.providerHealth.succeeded(call);
      return answer;
    } catch (error) {
      const cause = causeOf(error, fields);
      ctx.providerHealth.failed(call, cause);
      ctx.log.warn(
        { call, cause, orderId: fields?.orderId },
        'provider failed',
      );
      throw error;
    }
  };
