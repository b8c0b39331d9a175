import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  HOUR,
  MAX_CARD_BALANCE,
  RECHARGE,
  REFUND_AFTER,
  REQUEST_LIFETIME,
  WALLET_LIMITS,
} from '../../../core/rules/index.js';
import {
  Button,
  Notice,
  Screen,
  SectionTitle,
  Text,
  toast,
} from '../../components';
import { space } from '../../constants';
import { dial } from '../../device/dialler';
import { openSystemSettings } from '../../device/permissions';
import { SUPPORT_PHONE } from '../../device/settings';
import { selectRefused } from '../../store/device';
import { selectService } from '../../store/server/session';
import Question from './Question';

const FIGURES = {
  min: RECHARGE.min,
  max: RECHARGE.max,
  step: RECHARGE.step,
  cardLimit: MAX_CARD_BALANCE,
  refundHours: REFUND_AFTER / HOUR,
  requestHours: REQUEST_LIFETIME / HOUR,
  walletItems: WALLET_LIMITS.items,
};

export default function Support() {
  const { t } = useTranslation();
  const phoneRefused = useSelector(state => selectRefused(state, 'phone'));
  const faq = t('support.faq', { returnObjects: true, ...FIGURES });
  // The build's own number serves until the server has been reached.
  const number = useSelector(selectService).business?.phone ?? SUPPORT_PHONE;

  const call = () =>
    dial(number).catch(() =>
      toast(t('support.cannotCall', { number }), 'error'),
    );

  return (
    <Screen
      title={t('support.title')}
      testID="support"
      footer={
        <>
          <Text center selectable variant="strong">
            {number}
          </Text>
          <Button
            kind="gold"
            icon="phone-outline"
            label={t('support.call')}
            disabled={phoneRefused}
            onPress={call}
          />
        </>
      }
    >
      {phoneRefused && (
        <Notice
          tone="pending"
          icon="phone-lock-outline"
          message={t('support.phoneRefused')}
          action={{
            label: t('common.openSettings'),
            onPress: () => openSystemSettings(),
          }}
        />
      )}
      <SectionTitle title={t('support.questions')} />
      <View style={styles.questions}>
        {Object.entries(faq).map(([topic, words]) => (
          <Question key={topic} {...words} />
        ))}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({ questions: { gap: space.sm } });
