import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BandedCard,
  Button,
  DetailRows,
  StatusBadge,
  Text,
  toast,
} from '../../components';
import { colors, radius, space } from '../../constants';
import { copyText } from '../../device/clipboard';
import { shareText } from '../../device/share';
import { useContact } from '../../utils/contacts';
import { formatDate } from '../../utils/dates';

const TONES = { ACTIVE: 'success', USED: 'neutral', EXPIRED: 'error' };

function VoucherCard({ name, code, status, expiresAt, recipientPhone }) {
  const { t } = useTranslation();
  const say = (key, values) => t(`shop.vouchers.${key}`, values);
  const active = status === 'ACTIVE';
  const lastDay = formatDate(expiresAt);

  const attempt = work => async () => {
    try {
      await work();
    } catch {
      toast(t('common.failed'), 'error');
    }
  };
  const copy = attempt(async () => {
    await copyText(code);
    toast(say('copied'));
  });
  const share = attempt(() =>
    shareText(say('shared', { name, code, lastDay })),
  );

  return (
    <BandedCard
      testID="voucher"
      title={say(recipientPhone ? 'gift' : 'mine')}
      icon={recipientPhone ? 'gift-outline' : 'ticket-confirmation-outline'}
      badge={
        <StatusBadge label={say(`statuses.${status}`)} tone={TONES[status]} />
      }
      bodyStyle={styles.body}
    >
      <Text variant="heading">{name}</Text>
      <Text
        center
        selectable
        variant="title"
        color={active ? colors.navy : colors.textSoft}
        testID="voucher-code"
        style={[styles.code, !active && styles.spent]}
      >
        {code}
      </Text>
      <DetailRows
        rows={[
          { label: say('lastDay'), value: lastDay },
          recipientPhone && {
            label: t('shop.recipient'),
            value: <Recipient phone={recipientPhone} />,
          },
        ]}
      />
      {active && (
        <View style={styles.actions}>
          <Action icon="content-copy" label={say('copy')} onPress={copy} />
          <Action icon="share-variant" label={say('share')} onPress={share} />
        </View>
      )}
    </BandedCard>
  );
}

function Recipient({ phone }) {
  const { name, number } = useContact(phone);
  return <Text variant="strong">{name ? `${name} · ${number}` : number}</Text>;
}

const Action = props => (
  <Button compact kind="outline" style={styles.action} {...props} />
);

export default memo(VoucherCard);

const styles = StyleSheet.create({
  body: { gap: space.sm },
  code: {
    padding: space.md,
    borderRadius: radius.well,
    overflow: 'hidden',
    backgroundColor: colors.white,
    fontVariant: ['tabular-nums'],
  },
  spent: { backgroundColor: colors.page, textDecorationLine: 'line-through' },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1, minWidth: '40%' },
});
