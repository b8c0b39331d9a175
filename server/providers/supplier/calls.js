import * as v from 'valibot';
import { SECOND } from '../../../core/rules/index.js';
import { providerCall } from '../ask.js';

const answering = (schema, options) => ({
  parse: v.parser(schema),
  ...options,
});

export const supplierCatalogue = providerCall(
  'supplier',
  'catalogue',
  answering(v.array(v.looseObject({ id: v.string(), price: v.number() }))),
);
export const supplierReserve = providerCall(
  'supplier',
  'reserve',
  answering(v.boolean()),
);
export const supplierIssue = providerCall(
  'supplier',
  'issue',
  answering(v.object({ code: v.pipe(v.string(), v.nonEmpty()) })),
);
export const supplierRelease = providerCall('supplier', 'release');
export const supplierFindUsed = providerCall(
  'supplier',
  'findUsed',
  answering(v.array(v.string()), { timeout: 2 * SECOND }),
);
