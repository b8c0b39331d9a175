import pTimeout from 'p-timeout';
import { MINUTE } from '../../core/rules/index.js';

/** Every call to a provider goes through here: silence would otherwise hold a job or a call for good. */
export const askProvider = (
  ctx,
  provider,
  operation,
  fields,
  milliseconds = MINUTE,
) => pTimeout(ctx.providers[provider][operation](fields), { milliseconds });
