import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { spendingIn } from '../../../core/card/index.js';
import { seoulMonth } from '../../../core/rules/index.js';
import { won } from '../../i18n';
import { Icon, Panel, Text } from '../../components';
import { colors, space } from '../../constants';
import useMoneyAction from '../../hooks/useMoneyAction';
import { selectLastCard } from '../../store/cards';
import { selectProfile } from '../../store/server/session';
import useLargeText from '../../utils/useLargeText';
import { sumText } from '../Cards/words';

export default function Figures() {
  const { t } = useTranslation();
  const open = useMoneyAction();
  const largeText = useLargeText();
  const profile = useSelector(selectProfile);
  const card = useSelector(selectLastCard);
  return (
    <View style={[styles.figures, !largeText && styles.row]}>
      <Figure
        icon="star-four-points-circle-outline"
        caption={t(profile ? 'home.rewardCash' : 'home.signInHint')}
        value={profile ? won(profile.rewardCash) : t('home.signIn')}
        onPress={() => open('Rewards')}
        testID="reward-cash"
      />
      {card?.spending.months.length > 0 && <ThisMonth card={card} />}
    </View>
  );
}

function ThisMonth({ card: { number, spending } }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const month = seoulMonth(new Date());
  const { total, complete } = spendingIn(spending, month);
  return (
    <Figure
      icon="chart-bar"
      caption={t('cards.spending.thisMonth')}
      value={sumText(total, complete)}
      onPress={() => navigation.navigate('CardMonth', { number, month })}
      testID="this-month"
    />
  );
}

function Figure({ icon, caption, value, ...props }) {
  return (
    <Panel style={styles.figure} {...props}>
      <View style={[styles.row, styles.line]}>
        <Icon name={icon} color={colors.goldText} size={16} />
        <Text variant="caption" color={colors.textSoft} style={styles.words}>
          {caption}
        </Text>
        <Icon name="chevron-right" color={colors.goldText} size={16} />
      </View>
      <Text variant="heading" color={colors.navy}>
        {value}
      </Text>
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { gap: 10 },
  row: { flexDirection: 'row' },
  figure: {
    flexGrow: 1,
    flexShrink: 1,
    minWidth: '46%',
    paddingVertical: space.sm,
    paddingLeft: space.md,
    paddingRight: space.xs,
    backgroundColor: colors.card,
  },
  line: { alignItems: 'center', gap: space.xs },
  words: { flex: 1 },
});
