// Babel writes both in at build time. Gradle and Xcode refuse a release without them.
export const API_URL = process.env.TRANSIT_API_URL || 'http://localhost:3000';
export const SUPPORT_PHONE =
  process.env.TRANSIT_SUPPORT_PHONE || '02-0000-0000';
export const ALLOW_PLAIN_HTTP = __DEV__;
