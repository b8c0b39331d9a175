import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { won } from '../../i18n';
import { BandedCard, Icon, StatusBadge, Text } from '../../components';
import { colors, space } from '../../constants';
import { useListed } from '../../hooks/useFollowed';
import { formatDateTime } from '../../utils/dates';
import useLargeText from '../../utils/useLargeText';
import { labelOf } from '../../utils/moneyWords';
import Person from './Person';
import useOtherParty from './useOtherParty';
import { badgeOf, LOOKS, standingOf } from './words';

export default memo(function RequestCard({ row }) {
  // Redraws the words when the language or the day changes.
  useTranslation();
  const navigation = useNavigation();
  const request = useListed(row);
  const stacked = useLargeText();
  const person = useOtherParty(request);
  const { id, stage, amount, message, createdAt } = request;
  const { icon } = LOOKS[stage];
  return (
    <BandedCard
      testID="request-card"
      title={formatDateTime(createdAt)}
      badge={<StatusBadge {...badgeOf(request)} />}
      bodyStyle={styles.body}
      onPress={() => navigation.navigate('Request', { id })}
    >
      <View style={stacked ? styles.stack : styles.row}>
        <Person {...person} style={!stacked && styles.fill} />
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
            {standingOf(request).title}
          </Text>
        </View>
        {stage === 'FAILED' ? null : (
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
