import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import {
  DetailRows,
  Notice,
  OfflineBanner,
  Panel,
  SlideToPay,
  Text,
} from '../../components';
import { colors, space } from '../../constants';
import { formatDateTime } from '../../utils/dates';
import askToUnlock from './askToUnlock';
import Total from './Total';

/** The charge and what it buys. */
export default function Confirmation({ amount, summary = [], choice }) {
  const { t } = useTranslation();
  const { charged, rewardPart, label, offer } = choice;
  // Given only when it is sooner than usual.
  const refundAt = offer?.refundAt;
  return (
    <>
      <OfflineBanner />
      <Total charged={charged} detail={label} />
      {refundAt && (
        <Notice
          tone="pending"
          message={t('rules.refundTime.early', {
            when: formatDateTime(refundAt),
          })}
          testID="early-refund"
        />
      )}
      <Panel style={styles.rows}>
        <DetailRows
          rows={[
            rewardPart > 0 && {
              label: t('payment.confirm.amount'),
              value: won(amount),
            },
            rewardPart > 0 && {
              label: t('payment.reward.title'),
              value: won(-rewardPart),
              color: colors.success,
            },
            ...summary,
          ]}
        />
      </Panel>
      {!refundAt && (
        <Text center variant="caption" color={colors.textSoft}>
          {t('rules.refundTime.usual')}
        </Text>
      )}
    </>
  );
}

/** The slide that commits to the charge. A saved method also takes the phone's unlock. */
export function ConfirmSlide({ choice, disabled, onConfirm }) {
  const { t } = useTranslation();
  const [unlocking, setUnlocking] = useState(false);
  const amount = won(choice.charged);

  async function confirm() {
    // Read before the prompt, so that what is sent is what was on show.
    const confirmed = choice.read();
    setUnlocking(true);
    const isAllowed =
      !choice.saved || (await askToUnlock(t('payment.continue', { amount })));
    setUnlocking(false);
    return isAllowed && onConfirm(confirmed);
  }

  const slide = choice.charged > 0 ? 'slide' : 'slideReward';
  return (
    <SlideToPay
      label={t(`payment.confirm.${slide}`, { amount })}
      busy={unlocking}
      disabled={disabled}
      onConfirm={confirm}
    />
  );
}

const styles = StyleSheet.create({ rows: { paddingVertical: space.xs } });
