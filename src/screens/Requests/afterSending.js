import i18n from '../../i18n';
import { errorText } from '../../utils/errorText';

/** Where a request that was just sent leads, as [route, params]: one paid at once, to the card. */
export const routeAfterSending = ({ id, stage, rechargeId }) =>
  stage === 'READY'
    ? ['Load', { id: rechargeId }]
    : ['Request', { id, justSent: true }];

export const sendingErrorText = error =>
  error.unanswered ? i18n.t('requests.new.unsure') : errorText(error);
