import { Refusal } from '../../core/rules/index.js';
import i18n from '../i18n';
import { refusalText } from './forms';

/** Words for any error: the server's own, a rule's, or ours for its code. */
export function errorText(error) {
  if (error?.fromServer) {
    return error.message;
  }
  if (error instanceof Refusal) {
    return refusalText(error);
  }
  return i18n.t([`errors.${error?.code}`, 'errors.UNKNOWN'], {
    last4: error?.wanted?.slice(-4),
  });
}
