import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatPhone } from '../../../core/rules/index.js';
import { Button, Gradient, Icon, Text } from '../../components';
import { colors, gradients, radius, space } from '../../constants';
import { formatDate } from '../../utils/dates';

/** Who is signed in, or the way to sign in. */
export default function Profile({ profile, onSignIn }) {
  const { t } = useTranslation();
  const phone = profile && formatPhone(profile.phone);
  const hint = profile
    ? t('settings.joined', { date: formatDate(profile.createdAt) })
    : t('settings.guestHint');
  return (
    <Gradient colors={gradients.balanceCard} style={styles.card}>
      <View style={styles.row}>
        <View style={styles.avatar}>
          <Icon name="account-outline" color={colors.gold} size={30} />
        </View>
        <View accessible style={styles.words}>
          <Text variant="title" color={colors.white}>
            {profile?.displayName ?? phone ?? t('settings.guest')}
          </Text>
          <Text variant="small" color={colors.textSoftOnDark}>
            {profile?.displayName ? phone : hint}
          </Text>
        </View>
      </View>
      {!profile && (
        <Button kind="gold" label={t('settings.signIn')} onPress={onSignIn} />
      )}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, borderRadius: radius.card },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 14,
  },
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.glass,
  },
  words: { flex: 1 },
});
