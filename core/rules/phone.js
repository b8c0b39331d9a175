import {
  parsePhoneNumberFromString,
  validatePhoneNumberLength,
} from 'libphonenumber-js/mobile';
import { Refusal } from './refusal.js';
import { plain } from './typed.js';

const HOME = 'KR';
const KOREAN_MOBILE_START = /^(82)?0?10|^01/;

/** A mobile number in E.164. Codes and links arrive by text, so a landline is refused. */
export function parsePhone(input) {
  const text = plain(input).replace(/^tel:/i, '');
  if (!/^[\d\s()+./-]+$/.test(text)) {
    throw new Refusal('DIGITS_ONLY');
  }
  const dialled = text.replace(/[^\d+]/g, '');
  const phone = parsePhoneNumberFromString(dialled, HOME);
  // 010 numbers have had eleven digits since they began; ten is a slip of the thumb.
  const lostADigit = [dialled, phone?.number].some(digits =>
    /^(\+?82)?0?10\d{0,7}$/.test(digits),
  );
  if (phone?.isValid() && !lostADigit) {
    return phone.number;
  }
  if (/^\d{7}/.test(dialled) && !KOREAN_MOBILE_START.test(dialled)) {
    throw new Refusal('PHONE_NOT_MOBILE');
  }
  const length = validatePhoneNumberLength(dialled, HOME);
  if (lostADigit || length === 'TOO_SHORT') {
    throw new Refusal('PHONE_TOO_SHORT');
  }
  if (length === 'TOO_LONG' || /^010\d{9}/.test(dialled)) {
    throw new Refusal('PHONE_TOO_LONG');
  }
  // Someone who typed the + needs no hint about it.
  const context = dialled.startsWith('+') ? 'international' : undefined;
  throw new Refusal('PHONE_NOT_MOBILE', { context });
}

export const isKoreanPhone = e164 => e164.startsWith('+82');

export function formatPhone(e164) {
  const phone = parsePhoneNumberFromString(e164);
  return isKoreanPhone(e164)
    ? phone.formatNational()
    : phone.formatInternational();
}
