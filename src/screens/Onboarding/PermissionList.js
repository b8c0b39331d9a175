import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BandedCard, IconWell, StatusBadge, Text } from '../../components';
import { colors, space } from '../../constants';

const PERMISSIONS = [
  { name: 'phone', icon: 'phone-outline', need: 'required' },
  { name: 'contacts', icon: 'account-box-outline', need: 'optional' },
  { name: 'storage', icon: 'folder-outline', need: 'optional' },
];

/** What each permission is for and, given `answers`, what a refusal costs. */
export default function PermissionList({ answers }) {
  const { t } = useTranslation();
  return (
    <BandedCard icon="shield-check-outline" title={t('onboarding.permissions')}>
      {PERMISSIONS.map(({ name, icon, need }) => {
        const refused = answers && answers[name] !== 'granted';
        return (
          <View accessible key={name} style={styles.row}>
            <IconWell icon={icon} size={38} style={styles.well} />
            <View style={styles.words}>
              <View style={styles.heading}>
                <Text variant="strong">
                  {t(`onboarding.${name}.name`)}{' '}
                  <Text
                    variant="small"
                    color={
                      need === 'required' ? colors.goldText : colors.textSoft
                    }
                  >
                    {t(`onboarding.${need}`)}
                  </Text>
                </Text>
                {answers && (
                  <StatusBadge
                    tone={refused ? 'error' : 'success'}
                    label={t(`onboarding.${refused ? 'refused' : 'allowed'}`)}
                  />
                )}
              </View>
              <Text variant="caption" color={colors.textSoft}>
                {t(`onboarding.${name}.${refused ? 'without' : 'purpose'}`)}
              </Text>
            </View>
          </View>
        );
      })}
    </BandedCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  well: { backgroundColor: colors.white },
  words: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
