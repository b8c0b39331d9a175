import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { won } from '../../i18n';
import { BandedCard, DetailRows, Notice, Text } from '../../components';
import { selectCards } from '../../store/cards';
import { selectWalletItems } from '../../store/wallet';

/** What deleting the account takes and leaves, in this user's own figures. */
export default function Stakes({ stakes }) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.deletion' });
  const counts = {
    walletItems: useSelector(selectWalletItems).length,
    cards: useSelector(selectCards).length,
    requestsSent: stakes.requestsSent,
  };
  const {
    rewardCash,
    toRefund,
    unconfirmed,
    issuing,
    ownVouchers,
    requestsWaiting,
  } = stakes;
  return (
    <>
      {unconfirmed > 0 && (
        <Notice
          tone="pending"
          icon="cellphone-nfc"
          title={t('unsettled.title')}
          message={t('unsettled.message', { amount: unconfirmed })}
        />
      )}
      {issuing > 0 && (
        <Notice tone="pending" message={t('issuing', { amount: issuing })} />
      )}
      <BandedCard title={t('lost')} icon="trash-can-outline">
        <DetailRows
          rows={[
            { label: t('rewardCash'), value: won(rewardCash) },
            ...Object.entries(counts).map(([name, count]) => ({
              label: t(name),
              value: String(count),
            })),
          ]}
        />
      </BandedCard>
      <BandedCard title={t('others')} icon="information-outline">
        <Text>{t('balancesStay')}</Text>
        <Text>
          {toRefund > 0 ? t('refundOf', { amount: toRefund }) : t('refunds')}
        </Text>
        {requestsWaiting > 0 && (
          <Text>{t('declined', { requests: requestsWaiting })}</Text>
        )}
        {ownVouchers > 0 && (
          <Text>{t('codesTexted', { vouchers: ownVouchers })}</Text>
        )}
        <Text>{t('giftsStay')}</Text>
        <Text>{t('recordsStay')}</Text>
      </BandedCard>
    </>
  );
}
