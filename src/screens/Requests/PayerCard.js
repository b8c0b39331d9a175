import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatPhone, parsePhone, tryRule } from '../../../core/rules/index.js';
import { BandedCard, Chips } from '../../components';
import PhoneField from '../../components/PhoneField';
import { recentPayers } from '../../store/server/requests';
import { useContacts } from '../../utils/contacts';

/** Who to ask. The people in `sent` requests are one press away. */
export default function PayerCard({ sent, ...field }) {
  const { t } = useTranslation();
  const { book } = useContacts();
  const recent = useMemo(
    () => recentPayers(sent).map(number => ({ number })),
    [sent],
  );
  return (
    <BandedCard icon="account-heart-outline" title={t('requests.new.who')}>
      <PhoneField {...field} label={t('requests.new.phone')} recent={recent} />
      {recent.length > 0 && (
        <Chips
          scroll
          label={t('requests.new.recent')}
          value={tryRule(parsePhone, field.value).value}
          onChange={number => field.onChange(formatPhone(number))}
          options={recent.map(({ number }) => ({
            value: number,
            icon: 'history',
            label: book.nameOf(number) ?? formatPhone(number),
          }))}
        />
      )}
    </BandedCard>
  );
}
