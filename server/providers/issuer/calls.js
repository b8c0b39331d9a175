import * as v from 'valibot';
import { providerCall } from '../ask.js';

// An answer outside the contract throws, which leaves a write as unsettled as it was.
const call = (operation, schema) =>
  providerCall('issuer', operation, { parse: v.parser(schema) });

const won = v.pipe(v.number(), v.integer(), v.minValue(0));
const command = v.pipe(v.string(), v.regex(/^([0-9a-f]{2})+$/i));

export const issuerCardTypes = providerCall('issuer', 'cardTypes');
export const issuerServes = call('serves', v.boolean());
export const issuerAuthorise = call(
  'authorise',
  v.nullable(
    v.object({
      command,
      terminal: v.union([v.string(), v.number()]),
      reference: v.nonNullish(v.unknown()),
      balance: won,
      maxBalance: v.nullish(won),
    }),
  ),
);
export const issuerVerifyProof = call(
  'verifyProof',
  v.nullable(v.object({ balance: won })),
);
export const issuerChallenge = call('challenge', command);
export const issuerVerifyAnswer = call(
  'verifyAnswer',
  v.nullable(
    v.object({
      outcome: v.picklist(['LANDED', 'NOT_LANDED', 'UNKNOWN']),
      balanceAfter: v.nullish(won),
    }),
  ),
);
