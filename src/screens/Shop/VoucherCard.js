import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import {
  BandedCard,
  Button,
  DetailRows,
  Notice,
  StatusBadge,
  Text,
  toast,
} from '../../components';
import { colors, radius, space } from '../../constants';
import { copyText } from '../../device/clipboard';
import { shareText } from '../../device/share';
import { selectProduct } from '../../store/server/shop';
import { useContact } from '../../utils/contacts';
import { formatDate } from '../../utils/dates';

const TONES = { ACTIVE: 'success', USED: 'neutral', EXPIRED: 'error' };
const UNDELIVERED = ['FAILING', 'NOT_SENT'];

function VoucherCard(voucher) {
  const { t } = useTranslation();
  const { name, code, status, expiresAt, gift, giftText, recipientPhone } =
    voucher;
  // Orders stored before migration 008 have no brand.
  const brand = useSelector(
    state => voucher.brand ?? selectProduct(state, voucher.productId)?.brand,
  );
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
    shareText(
      say('shared', { name: brand ? `${brand} ${name}` : name, code, lastDay }),
    ),
  );

  return (
    <BandedCard
      testID="voucher"
      title={say(gift ? 'gift' : 'mine')}
      icon={gift ? 'gift-outline' : 'ticket-confirmation-outline'}
      badge={
        <StatusBadge label={say(`statuses.${status}`)} tone={TONES[status]} />
      }
      bodyStyle={styles.body}
    >
      <View>
        {brand && (
          <Text variant="strong" color={colors.goldText}>
            {brand}
          </Text>
        )}
        <Text variant="heading">{name}</Text>
      </View>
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
      {active && UNDELIVERED.includes(giftText) && (
        <Notice
          tone="pending"
          title={say(`undelivered.${giftText}`)}
          message={say('undelivered.hint')}
        />
      )}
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
