import { toast } from '../../components';
import { unlock } from '../../device/unlock';
import i18n from '../../i18n';

/** Whether the user passed the phone's own unlock. If not, they are told. */
export default async function askToUnlock(title) {
  const answer = await unlock({ title, cancel: i18n.t('common.cancel') });
  if (answer !== 'UNLOCKED') {
    toast(i18n.t(`payment.unlock.${answer}`), 'error');
  }
  return answer === 'UNLOCKED';
}
