import { SECOND } from '../../../core/rules/index.js';
import { providerCall } from '../ask.js';

export const supplierCatalogue = providerCall('supplier', 'catalogue');
export const supplierReserve = providerCall('supplier', 'reserve');
export const supplierIssue = providerCall('supplier', 'issue');
export const supplierRelease = providerCall('supplier', 'release');
export const supplierFindUsed = providerCall('supplier', 'findUsed', {
  timeout: 2 * SECOND,
});
