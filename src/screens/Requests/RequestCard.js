import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { won } from '../../i18n';
import { BandedCard, Icon, StatusBadge, Text } from '../../components';
import { colors, space } from '../../constants';
import { requestKnown } from '../../store/server/requests';
import { formatDateTime } from '../../utils/dates';
import useLargeText from '../../utils/useLargeText';
import { labelOf } from '../Recharge/looks';
import Person from './Person';
import useOtherParty from './useOtherParty';
import { badgeOf, standingOf } from './words';

const ICONS = { SENT: 'timer-sand', PAID: 'cellphone-nfc' };

export default memo(function RequestCard({ request }) {
  // Redraws the words when the language or the day changes.
  useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const stacked = useLargeText();
  const { name, number } = useOtherParty(request);
  const { id, status, amount, message, createdAt } = request;
  const icon = ICONS[status];
  return (
    <BandedCard
      testID="request-card"
      title={formatDateTime(createdAt)}
      badge={<StatusBadge {...badgeOf(request)} />}
      bodyStyle={styles.body}
      onPress={() => {
        dispatch(requestKnown(request));
        navigation.navigate('Request', { id });
      }}
    >
      <View style={stacked ? styles.stack : styles.row}>
        <Person name={name} number={number} style={!stacked && styles.fill} />
        <Text variant="title">{won(amount)}</Text>
      </View>
      {message ? (
        <Text variant="small" numberOfLines={2}>
          “{message}”
        </Text>
      ) : null}
      <View style={styles.footer}>
        <View style={styles.standing}>
          {icon && <Icon name={icon} color={colors.pending} size={16} />}
          <Text
            variant={icon ? 'label' : 'caption'}
            color={icon ? colors.pending : colors.textSoft}
            style={styles.words}
          >
            {standingOf(request)}
          </Text>
        </View>
        {request.reason ? null : (
          <Text variant="caption" color={colors.textSoft}>
            {labelOf(request)}
          </Text>
        )}
      </View>
    </BandedCard>
  );
});

const styles = StyleSheet.create({
  body: { gap: 10, paddingTop: 14, paddingBottom: space.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  stack: { gap: space.sm },
  fill: { flex: 1 },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingTop: 10,
    borderTopWidth: 1,
    borderTopColor: colors.goldEdge,
  },
  standing: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
  },
  words: { flexShrink: 1, letterSpacing: 0 },
});
