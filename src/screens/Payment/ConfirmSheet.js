import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { won } from '../../i18n';
import {
  DetailRows,
  OfflineBanner,
  Panel,
  Sheet,
  SlideToPay,
} from '../../components';
import { colors, space } from '../../constants';
import Total from './Total';

/** The charge and what it buys, above the slide that commits to it. */
export default function ConfirmSheet({
  amount,
  summary,
  choice,
  disabled,
  onConfirm,
  ...sheet
}) {
  const { t } = useTranslation();
  const { charged, rewardPart, method } = choice;
  const slide = charged > 0 ? 'slide' : 'slideReward';
  return (
    <Sheet
      title={t('payment.confirm.title')}
      testID="confirmation"
      footer={
        <SlideToPay
          label={t(`payment.confirm.${slide}`, { amount: won(charged) })}
          disabled={disabled}
          onConfirm={onConfirm}
        />
      }
      {...sheet}
    >
      <OfflineBanner />
      <Total charged={charged} detail={t(`rules.methods.${method}`)} />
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
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { paddingVertical: space.xs } });
