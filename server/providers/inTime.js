import pTimeout from 'p-timeout';
import { MINUTE } from '../../core/rules/index.js';

/** Rejects if a provider stays silent, which would otherwise stop a job for good. */
export const inTime = call => pTimeout(call, { milliseconds: MINUTE });
