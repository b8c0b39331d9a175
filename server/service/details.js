import { object, string } from '../http/schemas.js';

const text = { type: 'string', default: '' };
const address = { ...text, pattern: '^(https://\\S+)?$' };

/** Who runs the service, and under which terms. Each is required for real money. */
export const SERVICE_SETTINGS = {
  TERMS_URL: address,
  PRIVACY_URL: address,
  POLICY_VERSION: text,
  BUSINESS_NAME: text,
  BUSINESS_REPRESENTATIVE: text,
  BUSINESS_NUMBER: text,
  MAIL_ORDER_NUMBER: text,
  BUSINESS_ADDRESS: text,
  SUPPORT_PHONE: { ...text, pattern: '^(\\+?\\d[\\d -]{6,}\\d)?$' },
  SUPPORT_EMAIL: { ...text, pattern: '^(\\S+@\\S+)?$' },
};

export const serviceFields = {
  business: object({
    name: string,
    representative: string,
    registrationNumber: string,
    mailOrderNumber: string,
    address: string,
    phone: string,
    email: string,
  }),
  policies: object({ terms: string, privacy: string, version: string }),
};

/** Only a sandbox can lack a setting. It then says that it is one, or leaves the line empty. */
export const describeService = settings => ({
  business: {
    name: settings.BUSINESS_NAME || 'Sandbox',
    representative: settings.BUSINESS_REPRESENTATIVE || '',
    registrationNumber: settings.BUSINESS_NUMBER || '000-00-00000',
    mailOrderNumber: settings.MAIL_ORDER_NUMBER || '',
    address: settings.BUSINESS_ADDRESS || '',
    phone: settings.SUPPORT_PHONE || '02-0000-0000',
    email: settings.SUPPORT_EMAIL || '',
  },
  policies: {
    terms: settings.TERMS_URL || `${settings.PUBLIC_URL}/account/policies`,
    privacy: settings.PRIVACY_URL || `${settings.PUBLIC_URL}/account/policies`,
    version: settings.POLICY_VERSION || 'sandbox',
  },
});
