// The sandbox server serves the preview.
export const API_URL = window.location.origin;
export const SUPPORT_PHONE = '02-0000-0000';
export const ALLOW_PLAIN_HTTP = true;
