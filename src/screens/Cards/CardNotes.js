import { useTranslation } from 'react-i18next';
import { isLow } from '../../../core/card/index.js';
import { seoulDay } from '../../../core/rules/index.js';
import { Notice } from '../../components';
import { formatMonthOfYear } from '../../utils/dates';
import RepeatRecharge from '../Payment/RepeatRecharge';
import QuickAsk from '../Requests/QuickAsk';
import Months from './Months';

/** What comes before a card's transactions. Each part draws nothing unless it applies. */
export default function CardNotes({ card }) {
  const { t } = useTranslation();
  return (
    <>
      {card.capability === 'READ_ONLY' && (
        <Notice
          icon="eye-outline"
          title={t(
            card.lastBalance === null ? 'cards.viewOnly' : 'cards.readOnly',
          )}
        />
      )}
      {card.expiresOn < seoulDay(new Date()) && (
        <Notice
          tone="pending"
          icon="calendar-remove-outline"
          title={t('cards.expired', {
            month: formatMonthOfYear(card.expiresOn),
          })}
        />
      )}
      <QuickAsk card={card} low={isLow(card)} />
      <RepeatRecharge card={card} />
      <Months card={card} />
    </>
  );
}
